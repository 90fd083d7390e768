import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findPeople } from "./findPeople";

const today = "2027-01-06";

function person(id, fields = {}) {
  return { id, name: "Nguyễn Văn An", closeness: 3, reminderDays: 0, tags: [], ...fields };
}

function ask(people, ...questions) {
  return findPeople({ people, questions, today });
}

function idsFor(people, ...questions) {
  return ask(people, ...questions).matches.map(({ id }) => id);
}

describe("trades", () => {
  const people = [
    person("tax", { title: "Tax Manager" }),
    person("rent", { tags: ["cho thuê kho"] }),
    person("kids", { title: "BS", organization: "Khoa Nhi, BV Hoa Sen" }),
    person("heart", { title: "Bác sĩ", tags: ["tim mạch"] }),
    person("husband", { tags: ["bạn cũ"], note: "Vợ là bác sĩ nhi" }),
    person("customer", { tags: ["khách hàng"], note: "đang tìm luật sư" }),
    person("named", { name: "Phan Văn Luật" }),
    person("aircon", { name: "Anh Tư máy lạnh" }),
    person("clogs", { note: "làm guốc sơn son" }),
    person("land", { title: "Môi giới", tags: ["đất nền"] }),
    person("valuer", { title: "Thẩm định viên về giá" }),
    person("banker", { organization: "Vietcombank" }),
    person("solar", { title: "lắp giàn năng lượng" }),
    person("sleep", { name: "Cô Tám", note: "chuyên trị mất ngủ" }),
    person("sleepless", { note: "mất ngủ kinh niên" }),
    person("logged", {
      log: [{ date: today, note: "Gọi hỏi thăm, giờ nhận chống thấm sân thượng" }],
    }),
    person("vendor", { tags: ["ncc"], note: "giao mỗi sáng" }),
    person("karate", { title: "HLV karate" }),
    person("fire", { tags: ["PCCC"] }),
  ];

  it.each([
    ["ai rành về thuế", ["tax"]],
    ["ai ranh ve thue", ["tax"]],
    ["cần thuê kho", ["rent"]],
    ["can thue kho", ["rent"]],
    ["con tôi bị sốt, quen ai không", ["kids"]],
    ["my kid has a fever", ["kids"]],
    ["tìm bác sỹ", ["kids", "heart"]],
    ["tim bac si", ["kids", "heart"]],
    ["thợ xửa điều hoà", ["aircon"]],
    ["cứ mưa là trần nhà ố", ["logged"]],
    ["ai làm guốc sơn son", ["clogs"]],
    ["ai bán đất", ["land"]],
    ["ai lắp pin mặt trời", ["solar"]],
    ["I have insomnia", ["sleep"]],
    ["ai dạy ca ra tê", ["karate"]],
    ["ai làm pê xê xê xê", ["fire"]],
    ["a cardiologyst please", ["heart"]],
    ["ai làm trống thấm sân thượng", ["logged"]],
    ["ai sữa máy lạnh", ["aircon"]],
    ["ai làm sờ pờ rin cờ lơ", ["fire"]],
    ["a fire safety contractor", ["fire"]],
    ["a saffron supplier", []],
    ["máy của kế toán hỏng, phòng họp thì nóng hầm", ["aircon"]],
    ["dạo này hay hồi hộp, muốn có người nói chuyện", ["heart"]],
    ["tìm Phan Văn Luật", ["named"]],
    ["số anh Tư", ["aircon"]],
  ])("%s", (question, ids) => {
    expect(idsFor(people, question)).toEqual(ids);
  });

  it.each([
    "tìm luật sư",
    "bác sĩ da liễu",
    "ai làm guốc cao gót",
    "ai bán pháo đất",
    "it was never done properly",
    "chị Xuyến",
    "xin chào",
    "",
  ])("finds nobody for %j", (question) => {
    expect(idsFor(people, question)).toEqual([]);
  });

  it("puts the answer to a story before those who act in it", () => {
    expect(idsFor(people, "the bank wants to know what the factory is worth")[0]).toBe("valuer");
  });

  it("reads decomposed accents as composed ones", () => {
    const decomposed = [person("a", { title: "Luật sư".normalize("NFD") })];
    expect(idsFor(decomposed, "tìm luật sư")).toEqual(["a"]);
  });

  it("quotes the clause that matched and names the trade in both languages", () => {
    const { matches, understood } = ask(people, "nhà bị dột");
    expect(matches[0].evidence).toEqual([{ field: "log", text: "giờ nhận chống thấm sân thượng" }]);
    expect(understood.trades).toEqual([{ vi: "thợ chống thấm", en: "waterproofing contractor" }]);
  });
});

describe("conditions", () => {
  const lawyer = (id, fields) => person(id, { title: "Luật sư", ...fields });
  const people = [
    lawyer("hanoi", {
      name: "Lê Thị Oanh",
      city: "Cầu Giấy",
      closeness: 4,
      lastContactAt: "2026-07-06",
      note: "chuyên ly hôn",
    }),
    lawyer("saigon", { city: "SG", closeness: 5, lastContactAt: "2026-12-30T08:00:00Z" }),
    lawyer("danang", { city: "Da Nang", closeness: 2, lastContactAt: "2026-07-07" }),
    lawyer("added", { closeness: 2, createdAt: "2026-12-01T00:00:00Z" }),
    person("accountant", { title: "Kế toán", city: "Hà Nội", lastContactAt: "2027-01-01" }),
  ];

  it.each([
    [["luật sư"], ["saigon", "hanoi", "danang", "added"]],
    [["luật sư ở Hà Nội"], ["hanoi"]],
    [["a lawyer in Ho Chi Minh City"], ["saigon"]],
    [["luật sư ở quận 7"], ["saigon"]],
    [["luật sư ở Kiến An"], []],
    [["luật sư ở miền Trung"], ["danang"]],
    [["luật sư nào tôi thân"], ["saigon", "hanoi"]],
    [["luật sư không thân lắm"], ["danang", "added"]],
    [["luật sư sáu tháng chưa liên lạc"], ["hanoi"]],
    [["luật sư nửa năm nay chưa gặp"], ["hanoi"]],
    [["luat su tu thang 7 chua lien lac"], ["hanoi", "danang"]],
    [["lawyers I haven't talked to since July"], ["hanoi", "danang"]],
    [["luật sư mới gặp gần đây"], ["saigon"]],
    [["luật sư thân mà không phải ở Hà Nội"], ["saigon"]],
    [["luật sư thân, trừ chị Oanh"], ["saigon"]],
    [["tìm luật sư", "ở Hà Nội thôi"], ["hanoi"]],
    [["tìm luật sư", "ai thân", "not in Saigon"], ["hanoi"]],
    [["luật sư ở Hà Nội", "còn Đà Nẵng thì sao"], ["danang"]],
    [["luật sư ở Hà Nội", "còn kế toán thì sao"], ["accountant"]],
    [["luật sư ở Huế", "tìm kế toán"], ["accountant"]],
    [["tìm luật sư", "chuyên ly hôn thôi"], ["hanoi"]],
  ])("%j", (questions, ids) => {
    expect(idsFor(people, ...questions)).toEqual(ids);
  });

  it("counts those whom a condition ruled out", () => {
    expect(ask(people, "tìm luật sư", "ở Huế thôi")).toMatchObject({
      matches: [],
      ruledOut: 4,
      understood: { isFollowUp: true, conditions: [{ vi: "ở Huế", en: "in Huế" }] },
    });
  });
});

it("answers any text, and quotes only what a record holds", () => {
  const piece = fc.constantFrom(
    ..."luật sư|không phải|ở|Hà Nội|anh|Tuấn|999 năm|0 ngày|chưa gọi|mức 4|từ tháng 12|trừ|,|vợ là|constructor|thôi|bị sốt|ngoài".split(
      "|",
    ),
  );
  const text = fc
    .array(fc.oneof(piece, fc.string({ unit: "grapheme", maxLength: 4 })), { maxLength: 8 })
    .map((parts) => parts.join(" "));
  fc.assert(
    fc.property(fc.array(text, { maxLength: 3 }), text, text, (questions, name, note) => {
      for (const { evidence } of ask([person("a", { name, note })], ...questions).matches) {
        for (const { field, text: quoted } of evidence)
          expect({ name, note }[field]).toContain(quoted);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
