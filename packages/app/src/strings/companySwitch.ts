import { defineStrings } from "./define";

export const t = defineStrings("companySwitch", {
  en: { switchCompany: "Switch company" },
  vi: { switchCompany: "Chuyển công ty" },
});
