import { defineStrings } from "./define";

/** Apart from the network's other strings, since Home loads these at every launch. */
export const entry = defineStrings("peopleEntry", {
  en: {
    findSomeone: "Find someone",
    findByVoice: "Find someone by voice",
    findHint: "Say who you need",
    keepInTouch: "Keep in touch",
    timeToContact: "Time to contact {{names}}",
    andOthers: "{{names}} and {{count}} more",
  },
  vi: {
    findSomeone: "Tìm người",
    findByVoice: "Tìm người bằng giọng nói",
    findHint: "Hãy nói bạn đang cần ai",
    keepInTouch: "Giữ liên lạc",
    timeToContact: "Đã đến lúc liên lạc với {{names}}",
    andOthers: "{{names}} và {{count}} người khác",
  },
});
