import { tidy } from "../../reading/phrases";

const SHORT_FORMS = new Map(
  [
    "không: ko k kg kh hok hem hông khum hk",
    "được: đc dc dk đk",
    "gì: j ji",
    "bao nhiêu: bn bnhiu bnhieu baonhieu",
    "nhiêu: nhiu",
    "rồi: r ròi rùi rui",
    "vậy: z v zậy dzậy vại",
    "với: vs zới",
    "công việc: cv",
    "mọi người: mn",
    "người: ng",
    "hôm nay: hnay hny",
    "hôm qua: hqua",
    "như thế nào: ntn",
    "bao giờ: bh bjo",
    "biết: bít",
    "sinh nhật: sn",
    "thời khóa biểu: tkb",
    "kiểm tra: ktra",
    "mình: mk mik",
    "công ty: cty",
    "trước: trc",
    "học kỳ: hky",
    "khách sạn: ks",
    "hợp đồng: hđ",
    "hội đồng quản trị: hđqt hdqt",
    "mấy giờ: mh",
    "tôi: t",
    "em: e",
  ].flatMap((line) => {
    const [full = "", shorts = ""] = line.split(": ");
    return shorts.split(" ").map((short) => [short, full] as const);
  }),
);

/** Writes out the short forms of chat. Capitals and figures make them something else: "500 k". */
export function writtenOut(typed: string): string {
  return tidy(typed)
    .replace(/[’']s\b|[’'](?:ve|re|ll|m|d)\b/gi, "")
    .replace(/n[’']t\b/gi, " not")
    .replace(/\b(m[ấa]y) h(?!\p{L})/giu, "$1 giờ")
    .replace(/(?<![\p{L}\p{N}]|\d (?=k\b))\p{L}\p{Ll}{0,7}(?![\p{L}\p{N}])/gu, (word) =>
      word.length === 1 && word !== word.toLowerCase()
        ? word
        : (SHORT_FORMS.get(word.toLowerCase()) ?? word),
    );
}
