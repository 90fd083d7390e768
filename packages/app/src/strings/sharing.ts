import { defineStrings } from "./define";

export const t = defineStrings("sharing", {
  en: { copied: "Copied. Paste it into a chat." },
  vi: { copied: "Đã sao chép. Hãy dán vào tin nhắn." },
});
