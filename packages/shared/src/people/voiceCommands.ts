import { foldedWords } from "../text";

export type VoiceCommand = "call" | "next" | "stop";

const POLITE_START =
  /^(?:(?:u|o|a|um|vang|da|ok|okay|oke|duoc|roi|dung(?! lai)|yes|yeah|vay|the|hay|please) )*/;
const POLITE_END = /(?: (?:di|nhe|nha|luon|ngay|giup|gium|ho|toi|a|xem|nao|thoi|please|now))*$/;

const COMMANDS: [VoiceCommand, RegExp][] = [
  [
    "call",
    /^(?:goi(?: dien)?(?: thoai)?(?: cho)?(?: (?:nguoi|so|anh|chi|co|chu|ong|ba|bac|em) (?:nay|ay|do))?|call(?: him| her| them)?|dial)$/,
  ],
  [
    "next",
    /^(?:(?:khong(?: phai)? |tim |goi |con )?(?:nguoi|ai|so) (?:khac|nua|tiep theo|ke tiep|sau)(?: khong)?|khac|tiep(?: theo| tuc)?|khong phai(?: nguoi nay)?|next(?: one| person)?|another(?: one)?|(?:some|any)one else)$/,
  ],
  [
    "stop",
    /^(?:thoi(?: khoi)?|dung(?: lai| goi)?|khong(?: goi| can)?|huy|cam on|xong|du roi|stop|cancel|no|thanks|thank you|never mind)$/,
  ],
];

/** What is said after a match has been read aloud. Anything longer is a new question. */
export function readVoiceCommand(said: string): VoiceCommand | undefined {
  const whole = foldedWords(said).join(" ");
  // "Đừng gọi" opens as "đúng, gọi" does once the accents are gone.
  if (/(?:^|\s)đừng\s+gọi/i.test(said.normalize()) && whole.split(" ").length < 5) return "stop";
  const text = whole.replace(POLITE_START, "").replace(POLITE_END, "");
  return COMMANDS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** "Gọi cho chú Bảy", as against "thợ ống nước" or "đừng gọi chú Bảy". */
export function opensWithCall(said: string): boolean {
  return /^(?:gọi|goi|call|dial) /iu.test(said.normalize().trim());
}

const SHORT_TITLES: Record<string, string> = {
  a: "Anh",
  c: "Chị",
  e: "Em",
  bs: "Bác sĩ",
  ls: "Luật sư",
};

/** A label as a voice should say it: "A Hùng 🔧" is "Anh Hùng". */
export function spokenName(label: string): string {
  const plain = label.replace(/[^\p{L}\p{M}\p{N}&'.,-]+|\ufe0f/gu, " ").trim();
  return plain.replace(
    /^(a|c|e|bs|ls)\.? (?=\S)/i,
    (_, short: string) => `${SHORT_TITLES[short.toLowerCase()]} `,
  );
}
