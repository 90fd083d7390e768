import { defineStrings } from "./define";

export const t = defineStrings("home", {
  en: {
    morning: "Good morning, {{name}}",
    afternoon: "Good afternoon, {{name}}",
    evening: "Good evening, {{name}}",
    modules: "Modules",
    noCompany:
      "You no longer belong to a company here. Your personal data is still yours, and Settings can back it up.",
  },
  vi: {
    morning: "Chào buổi sáng, {{name}}",
    afternoon: "Chào buổi chiều, {{name}}",
    evening: "Chào buổi tối, {{name}}",
    modules: "Tiện ích",
    noCompany:
      "Bạn không còn thuộc công ty nào. Dữ liệu cá nhân vẫn còn nguyên và có thể sao lưu trong Cài đặt.",
  },
});
