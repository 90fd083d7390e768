import { defineStrings } from "./define";

export const t = defineStrings("home", {
  en: {
    morning: "Good morning, {{name}}",
    afternoon: "Good afternoon, {{name}}",
    evening: "Good evening, {{name}}",
    modules: "Modules",
  },
  vi: {
    morning: "Chào buổi sáng, {{name}}",
    afternoon: "Chào buổi chiều, {{name}}",
    evening: "Chào buổi tối, {{name}}",
    modules: "Tiện ích",
  },
});
