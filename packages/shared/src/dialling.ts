import { withoutInvisible } from "./text";

/** Mobile numbers lost a digit in 2018: 0168 became 038. */
const OLD_PREFIXES: Record<string, string> = {
  120: "70",
  121: "79",
  122: "77",
  123: "83",
  124: "84",
  125: "85",
  126: "76",
  127: "81",
  128: "78",
  129: "82",
  162: "32",
  163: "33",
  164: "34",
  165: "35",
  166: "36",
  167: "37",
  168: "38",
  169: "39",
  186: "56",
  188: "58",
  199: "59",
};

/** What to dial. It stops at an extension or a second number, whose digits must not join the first. */
export function dialable(phone: string): string {
  const first = withoutInvisible(phone).match(/\(?\+?[\d(][\d\s().-]*/)?.[0] ?? "";
  return first
    .replace(/[^\d+]/g, "")
    .replace(/^\+840/, "+84")
    .replace(/^84(?=\d{9,10}$)/, "+84")
    .replace(/^(0|\+84)(1\d\d)(\d{7})$/, (whole, lead: string, prefix: string, rest: string) =>
      prefix in OLD_PREFIXES ? lead + OLD_PREFIXES[prefix] + rest : whole,
    );
}

/** The shortest numbers are the emergency ones, such as 115. */
export function isDialable(phone: string | null | undefined): phone is string {
  return /\d{3}/.test(dialable(phone ?? ""));
}
