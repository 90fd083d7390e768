import { defineStrings } from "./define";

export const t = defineStrings("attention", {
  en: {
    title: "My team",
    report: "Progress report",
    toReview: "To review",
    blocked: "Blocked",
    late: "Overdue",
    toReviewEmpty: "Nothing is waiting for your review",
    blockedEmpty: "Nothing is blocked",
    lateEmpty: "Nothing is overdue",
  },
  vi: {
    title: "Việc tôi quản lý",
    report: "Báo cáo tiến độ",
    toReview: "Cần duyệt",
    blocked: "Đang vướng",
    late: "Quá hạn",
    toReviewEmpty: "Không có việc nào chờ bạn duyệt",
    blockedEmpty: "Không có việc nào đang vướng",
    lateEmpty: "Không có việc nào quá hạn",
  },
});
