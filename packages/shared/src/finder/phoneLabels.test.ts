import { expect, it } from "vitest";
import { findPeople } from "./findPeople";
import { meaningOf } from "./reading/meaning";
import { profileOf } from "./reading/profile";
import { createSpeller } from "./reading/words";

const people =
  `Bs Khôi RHM Hải Dương, Nha khoa Thuỳ Hải Phòng, Khách cần vay NH - Tùng, Tuấn Anh VCB Ba Đình,
  Linh Techcom, Cafe cạnh VCB, Sửa khoá Đội Cấn, Cô Hạnh GVCN Bin, A Thắng Sở XD, C Mai vé MB, chu nhung,
  Thầy Kha dạy bơi, Bùi Anh Tuấn, Mẹ ❤️, Mẹ Tôm lớp 5C, Bs Tuấn nhi, Vợ bs Tuấn, Khôi FPT, Thú y Gaia,
  Bác Ngân hàng xóm, Spam bảo hiểm đừng nghe, Thầy Nghĩa Lý 11, Cô Lý, Bs Toản xương khớp, Thu Sở LĐ`
    .split(/,\s+/)
    .map((name) => ({ id: name, name, closeness: 2, reminderDays: 0, tags: [] }));

it.each([
  "co nhung",
  "a Dung moi",
  "Ông Mai",
  "Do Thi Lan",
  "C An",
  "Lý Kim Cương",
  "a my lop 12a3",
])("%s is only a name", (name) => {
  const profile = profileOf(
    { id: name, name, closeness: 2, reminderDays: 0, tags: [] },
    createSpeller(),
  );
  expect(meaningOf(profile).skills).toEqual([]);
});

it.each([
  [["nha sĩ ở Hải Phòng"], ["Nha khoa Thuỳ Hải Phòng", "Bs Khôi RHM Hải Dương"]],
  [["nha sĩ ở Hải Dương"], ["Bs Khôi RHM Hải Dương"]],
  [["ai làm ngân hàng"], ["Tuấn Anh VCB Ba Đình", "Linh Techcom"]],
  [["ai làm ở Vietcombank"], ["Tuấn Anh VCB Ba Đình"]],
  [["ai làm ở BIDV"], []],
  [["ngân hàng nào ngoài Vietcombank ra"], ["Linh Techcom"]],
  [["thợ khóa"], ["Sửa khoá Đội Cấn"]],
  [["cô chủ nhiệm"], ["Cô Hạnh GVCN Bin"]],
  [["ai làm ở sở xây dựng"], ["A Thắng Sở XD"]],
  [["sở lao động"], ["Thu Sở LĐ"]],
  [["đặt vé máy bay"], ["C Mai vé MB"]],
  [["thầy dạy lý"], ["Thầy Nghĩa Lý 11"]],
  [["thầy dạy võ"], []],
  [["Vũ Anh Tuấn"], []],
  [["ai bán bảo hiểm"], []],
  [["thợ khóa", "ai làm ở FPT"], ["Khôi FPT"]],
  [["gọi cho mẹ"], ["Mẹ ❤️"]],
  [["call mom"], ["Mẹ ❤️"]],
  [["gọi cho bố"], []],
  [["số mẹ bé Tôm"], ["Mẹ Tôm lớp 5C"]],
  [["vợ bác sĩ Tuấn"], ["Vợ bs Tuấn"]],
  [["bác sĩ Tuấn"], ["Bs Tuấn nhi"]],
  [["tìm thợ khóa à không bác sĩ nhi"], ["Bs Tuấn nhi"]],
  [
    ["bố tôi 70 tuổi ở tận Hà Giang dạo này đau hai đầu gối, sáng dậy cứng khớp"],
    ["Bs Toản xương khớp"],
  ],
  [["cháu nhà em 8 tháng tuổi bỏ ăn, nôn, đi ngoài, nhà có nuôi con chó"], ["Bs Tuấn nhi"]],
])("%j", (questions, ids) => {
  const { matches } = findPeople({ people, questions, today: "2027-01-06" });
  expect(matches.map(({ id }) => id)).toEqual(ids);
});
