import type { Bilingual, Locale } from "../locale";
import type { Reference, ReplyStyle } from "./records";

export const BULLET = "• ";

export interface Item {
  text: string;
  /** Left out of a brief reply. */
  detail?: (string | null | undefined | false)[];
  ref?: Reference;
}

/** What an answer says, before it is put in a style. */
export interface Finding {
  headline: string;
  items: Item[];
  /** How many there are, where only the first `MOST_ITEMS` were worded. */
  total?: number;
}

export const MOST_ITEMS = 25;

interface Manner {
  maxItems: number;
  opening?: Bilingual;
  closing?: Bilingual;
}

const MANNERS: Record<ReplyStyle, Manner> = {
  brief: { maxItems: 12 },
  detailed: { maxItems: MOST_ITEMS },
  formal: {
    maxItems: 15,
    opening: { en: "According to your records:", vi: "Kính gửi anh/chị, theo dữ liệu hiện có:" },
    closing: { en: "Kind regards.", vi: "Trân trọng." },
  },
  friendly: {
    maxItems: 15,
    opening: { en: "I had a look for you!", vi: "Mình xem giúp bạn rồi nè!" },
    closing: { en: "Ask me any time.", vi: "Cần gì cứ hỏi mình nhé." },
  },
};

export function inStyle(
  { headline, items, total = items.length }: Finding,
  style: ReplyStyle,
  locale: Locale,
): { text: string; refs: Reference[] } {
  const { maxItems, opening, closing } = MANNERS[style];
  const shown = items.slice(0, maxItems);
  const rest = total - shown.length;
  const lines = shown.map(({ text, detail = [] }) =>
    [BULLET + text, ...(style === "brief" ? [] : detail)].filter(Boolean).join(" · "),
  );
  const more = rest > 0 && { en: `…and ${rest} more.`, vi: `…và ${rest} mục khác.` }[locale];
  return {
    text: [opening?.[locale], headline, ...lines, more, closing?.[locale]]
      .filter(Boolean)
      .join("\n"),
    refs: shown.flatMap(({ ref }) => ref ?? []),
  };
}

/** "1 task", "3 tasks". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
