import { findPeople, type FinderInput, type FinderResult } from "../finder/findPeople";
import type { Locale } from "../locale";
import type { Reference, ReplyStyle } from "./records";
import { counted, inStyle } from "./replyStyles";

export const MAX_FOUND = 20;

export interface Found {
  text: string;
  refs: Reference[];
  result: FinderResult;
}

/** The finder's answer in words. The server gives it, and so does the phone with no connection. */
export function findSomeone(input: FinderInput, style: ReplyStyle, locale: Locale): Found {
  const result = findPeople(input);
  const best = input.people.find(({ id }) => id === result.matches[0]?.id);
  const sentences = [describe(result, locale)];
  if (best && style !== "brief" && result.matches.length > 1) {
    sentences.push({ en: `${best.name} fits best.`, vi: `Phù hợp nhất là ${best.name}.` }[locale]);
  }
  if (best && style === "detailed") {
    sentences.push(
      {
        en: `I read ${counted(input.people.length, "person", "people")}, and ordered by fit, then closeness and latest contact.`,
        vi: `Đã xem ${input.people.length} người, xếp theo mức phù hợp, độ thân rồi lần liên lạc gần nhất.`,
      }[locale],
    );
  }
  return {
    text: inStyle({ headline: sentences.join(" "), items: [] }, style, locale).text,
    refs: result.matches.slice(0, MAX_FOUND).map((match) => ({ type: "persons", ...match })),
    result,
  };
}

function describe({ matches, understood, ruledOut }: FinderResult, locale: Locale): string {
  const trades = understood.trades.map((trade) => trade[locale]).join(" / ");
  const who = [trades, understood.words && `“${understood.words}”`].filter(Boolean).join(" ");
  const conditions = understood.conditions.map((condition) => condition[locale]).join(", ");
  const wanted = [who, conditions].filter(Boolean).join(", ");
  const count = matches.length;
  if (count > 0) {
    const first = count > MAX_FOUND;
    const about = wanted ? `: ${wanted}` : "";
    return {
      en: `${counted(count, "person fits", "people fit")}${about}.${first ? ` Here are the first ${MAX_FOUND}.` : ""}`,
      vi: `Có ${count} người phù hợp${about}.${first ? ` Dưới đây là ${MAX_FOUND} người đầu.` : ""}`,
    }[locale];
  }
  if (ruledOut > 0 && who && conditions) {
    return {
      en: `Nobody fits: ${wanted}. Without those conditions, ${counted(ruledOut, "person does", "people do")}.`,
      vi: `Không có ai phù hợp: ${wanted}. Nếu bỏ các điều kiện đó thì có ${ruledOut} người.`,
    }[locale];
  }
  if (wanted) {
    return {
      en: `Nobody in your network fits: ${wanted}.`,
      vi: `Trong những người quen, chưa có ai phù hợp: ${wanted}.`,
    }[locale];
  }
  return {
    en: "Nobody found. Name a trade, a problem or a person, such as “a lawyer in Hà Nội”.",
    vi: "Chưa tìm được ai. Hãy nêu nghề, việc cần giúp hoặc tên người, ví dụ “luật sư ở Hà Nội”.",
  }[locale];
}
