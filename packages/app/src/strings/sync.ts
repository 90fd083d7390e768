import { defineStrings } from "./define";

export const t = defineStrings("sync", {
  en: {
    slow: "The server is taking a long time. Your changes are safe on this device.",
    refusedToast: "“{{label}}” was not saved. {{reason}}",
  },
  vi: {
    slow: "Máy chủ phản hồi chậm. Thay đổi của bạn vẫn được giữ trên máy.",
    refusedToast: "Chưa lưu được “{{label}}”. {{reason}}",
  },
});
