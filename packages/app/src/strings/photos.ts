import { defineStrings } from "./define";

export const t = defineStrings("photos", {
  en: { unreadable: "That file could not be opened as a picture. Choose a JPEG or PNG photo." },
  vi: { unreadable: "Không mở được tệp này. Hãy chọn ảnh JPEG hoặc PNG." },
});
