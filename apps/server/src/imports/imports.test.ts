import { expect, setDefaultTimeout, test } from "bun:test";
import { join } from "node:path";
import { utils, write } from "@e965/xlsx";
import { zipSync } from "fflate";
import { scoreSheets } from "../../../../bench/sheets/score";
import { outcome } from "../testing/client";
import { startWorld } from "../testing/world";

setDefaultTimeout(60_000);

const STAFF = `Họ tên\tSĐT\tPhòng\tChức vụ
Vũ Thị Lan\t912345678\tKế toán\tKế toán trưởng
Đỗ Thị Lan\t0912345679\tPhòng Kho\t
Bùi Văn Tư\t\tKho\t
Vũ Thị Lan\t0912 345 678\t\t
Admin\t0912345670\t\t`;
const TASKS = `Công việc\tDự án\tNgười làm\tHạn\tTrạng thái
Khóa sổ\tTết\tLan KT\t4/1\tXong
Kiểm kho\tTết\tLan\tsau Tết\t
Kiểm kho\tTết\tLan\tsau Tết\t`;

async function importing() {
  const world = await startWorld();
  const { admin, companyId } = world;
  const read = (kind, sheet, query = "", who = admin) =>
    who.send("POST", `/imports/${kind}?companyId=${companyId}${query}`, sheet);
  const rowsOf = async (...args) => (await read(...args)).body.rows;
  const save = (kind, rows, who = admin) => who.post(`/imports/${kind}/save`, { companyId, rows });
  const list = (type) => admin.all(`/${type}?companyId=${companyId}`);
  return { ...world, read, rowsOf, save, list };
}

const codes = (rows) => rows.map(({ problems }) => problems.map(({ code }) => code).join());
const wanted = (rows) => rows.filter(({ skip }) => !skip);

test.each(["tasks", "members"])("the sample sheets of %s are read right", async (kind) => {
  const { admin, companyId } = await startWorld();
  const folder = join(import.meta.dir, "../../../../bench/sheets/sample");
  const outcomes = await scoreSheets(folder, kind, admin, companyId);
  expect(outcomes.length).toBeGreaterThan(30);
  expect(outcomes.filter(({ verdict }) => verdict !== "right")).toEqual([]);
});

test("staff and their tasks come in once, however often they are imported", async () => {
  const { admin, rowsOf, save, list } = await importing();
  const staff = await rowsOf("members", STAFF);
  expect(codes(staff)).toEqual(["", "", "no_login", "repeated", "same_name"]);
  expect(await list("members")).toHaveLength(1);
  const twice = await Promise.all([save("members", wanted(staff)), save("members", wanted(staff))]);
  expect(twice.map(({ added }) => added).sort()).toEqual([0, 2]);
  expect(wanted(await rowsOf("members", STAFF))).toEqual([]);
  expect(await list("directory-entries")).toHaveLength(2);

  const tasks = await rowsOf("tasks", TASKS);
  expect(codes(tasks)).toEqual(["", "several_assignees,bad_due", "several_assignees,bad_due"]);
  expect(await save("tasks", tasks)).toEqual({ added: 3, existing: 0, refused: [] });
  expect(await save("tasks", tasks)).toEqual({ added: 0, existing: 3, refused: [] });
  expect(codes(await rowsOf("tasks", TASKS))).toEqual(Array(3).fill("imported"));
  expect(await list("projects")).toHaveLength(1);
  expect(await admin.get(`/tasks/${tasks[0].id}`)).toMatchObject({
    assigneeId: (await list("members"))[1].userId,
    completedAt: "2027-01-03T17:00:00.000Z",
  });
  expect(await admin.get(`/tasks/${tasks[1].id}`)).toMatchObject({
    assigneeId: admin.id,
    description: "Named in the sheet: Lan\nHạn: sau Tết",
  });

  await admin.delete(`/tasks/${tasks[0].id}`);
  expect((await save("tasks", wanted(await rowsOf("tasks", TASKS)))).added).toBe(1);
  expect(wanted(await rowsOf("tasks", TASKS))).toEqual([]);
});

test("a newcomer with a member's phone is not passed off as that member", async () => {
  const { rowsOf, save } = await importing();
  await save("members", wanted(await rowsOf("members", STAFF)));
  const rows = await rowsOf(
    "members",
    "Họ tên\tSĐT\nVŨ THỊ LAN\t0912345678\nLê Văn Ba\t0912345678",
  );
  expect(codes(rows)).toEqual(["member", "members_login"]);
  expect(await save("members", rows)).toEqual({
    added: 0,
    existing: 1,
    refused: [{ index: 1, message: expect.stringContaining("belongs to Vũ Thị Lan") }],
  });
});

test("a row whose deadline has moved is left out until it is added", async () => {
  const { rowsOf, save, addDepartment } = await importing();
  const { head } = await addDepartment();
  const sheet = (...rows) => ["Task,Project,PIC,Due", ...rows].join("\n");
  await save("tasks", await rowsOf("tasks", sheet("Audit,Tết,Admin,8/1", "Pay,Tết,Admin,8/1")));
  const updated = sheet(
    "AUDIT,Dự án Tết,Admin,15/1",
    "Audit,Hè,Admin,15/1",
    "Pay,Tết,Admin,8/1",
    "Pay,Tết,Admin,8/2",
  );
  const rows = await rowsOf("tasks", updated);
  expect(codes(rows)).toEqual(["same_task", "", "imported", ""]);
  expect(rows[0].skip).toBe(true);
  expect(codes(await rowsOf("tasks", updated, "", head))[0]).toBe("not_in_team");
  expect((await save("tasks", rows.slice(0, 1))).added).toBe(1);
});

test("“mai kia” is some day, and not tomorrow", async () => {
  const { rowsOf } = await importing();
  const rows = await rowsOf("tasks", "Task,PIC,Due\nOne,Admin,mai kia\nTwo,Admin,mai");
  expect(codes(rows)).toEqual(["bad_due", ""]);
});

test("a column can be corrected", async () => {
  const { rowsOf } = await importing();
  const query = `&column=${encodeURIComponent("title:Dự án")}&column=${encodeURIComponent("none:Hạn")}`;
  expect((await rowsOf("tasks", TASKS, query))[0]).toMatchObject({ title: "Tết", due: null });
});

test("staff import nothing, and a head's refused row leaves the others saved", async () => {
  const { admin, read, rowsOf, save, addDepartment } = await importing();
  const { head, member } = await addDepartment();
  expect(await outcome(read("tasks", TASKS, "", member))).toBe("403 forbidden");
  expect(await outcome(read("members", STAFF, "", head))).toBe("403 forbidden");
  const rows = await rowsOf("tasks", "Task,PIC\nOne,staff\nTwo,Admin", "", head);
  expect(codes(rows)).toEqual(["", "not_in_team"]);
  const saved = await save("tasks", [rows[0], { ...rows[1], assigneeId: admin.id }], head);
  expect(saved).toMatchObject({ added: 1, refused: [{ index: 1 }] });
});

test("a file that cannot be read says what to do", async () => {
  const { read } = await importing();
  const book = utils.book_new(utils.aoa_to_sheet([["Công việc"], ["A"]]));
  const cases = [
    [write(book, { type: "buffer", bookType: "xls" }), 400, "save it as .xlsx"],
    [write(book, { type: "buffer" }).subarray(0, 900), 400, "damaged"],
    [zipSync({ "word/document.xml": new Uint8Array(9) }), 400, "not a spreadsheet"],
    [zipSync({ "xl/a.xml": new Uint8Array(31 << 20) }, { level: 1 }), 413, "unpacked"],
    [new Uint8Array(6 << 20), 413, "over 5 MB"],
    [`Task,Due\n${"Something,1/2\n".repeat(2001)}`, 413, "Split it"],
    [Buffer.from("Công viêc,Han", "latin1"), 400, "CSV UTF-8"],
    ["\n", 400, "empty"],
  ];
  for (const [file, status, words] of cases) {
    const reply = await read("tasks", file);
    expect([reply.status, reply.body.error.message]).toEqual([
      status,
      expect.stringContaining(words),
    ]);
  }
});
