import { defineStrings } from "./define";

export const t = defineStrings("home", {
  en: {
    morning: "Good morning, {{name}}",
    afternoon: "Good afternoon, {{name}}",
    evening: "Good evening, {{name}}",
    modules: "Modules",
    update: "A new version of Nhịp is ready. Update now.",
    erased: "This browser erased your personal data. Restore it from a backup.",
    erasable: "This browser may erase your personal data. Keep it safe.",
    neverBackedUp: "Your personal data has no backup yet. Back it up.",
    oldBackup: "Your last backup was {{count}} days ago. Back up again.",
    sharedFamily: "Your family today",
    sharedFamilyHint: "Who is where, and who collects",
    noCompany:
      "You do not belong to a company here. Your personal data is still yours, and Settings can back it up.",
  },
  vi: {
    morning: "Chào buổi sáng, {{name}}",
    afternoon: "Chào buổi chiều, {{name}}",
    evening: "Chào buổi tối, {{name}}",
    modules: "Tiện ích",
    update: "Nhịp đã có phiên bản mới. Cập nhật ngay.",
    erased: "Trình duyệt đã xóa dữ liệu cá nhân của bạn. Hãy khôi phục từ bản sao lưu.",
    erasable: "Trình duyệt có thể tự xóa dữ liệu cá nhân của bạn. Xem cách giữ an toàn.",
    neverBackedUp: "Dữ liệu cá nhân của bạn chưa được sao lưu. Sao lưu ngay.",
    oldBackup: "Đã {{count}} ngày bạn chưa sao lưu dữ liệu cá nhân. Sao lưu ngay.",
    sharedFamily: "Nhà mình hôm nay",
    sharedFamilyHint: "Con học ở đâu, mấy giờ ai đón",
    noCompany:
      "Bạn hiện không thuộc công ty nào. Dữ liệu cá nhân vẫn còn nguyên và có thể sao lưu trong Cài đặt.",
  },
});
