import { defineStrings } from "./define";

export const countdownText = defineStrings("countdown", {
  en: {
    daysLeft: "{{count}} days left",
    daysLeft_one: "1 day left",
    daysAgo: "{{count}} days ago",
    daysAgo_one: "Yesterday",
    lunar: "{{date}} lunar",
    lunarShort: "{{date}} lunar",
    leap: "{{date}} (leap)",
    testIn: "{{subject}} test",
    examIn: "{{subject}} exam",
    examReminder: "{{name}}'s exam: {{countdown}}",
  },
  vi: {
    daysLeft: "Còn {{count}} ngày",
    daysAgo: "{{count}} ngày trước",
    lunar: "{{date}} âm lịch",
    lunarShort: "{{date}} ÂL",
    leap: "{{date}} (nhuận)",
    testIn: "Kiểm tra {{subject}}",
    examIn: "Thi {{subject}}",
    examReminder: "Lịch thi của {{name}}: {{countdown}}",
  },
});
