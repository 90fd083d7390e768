import type { Bilingual } from "../locale";

export class VCardError extends Error {
  constructor(readonly wording: Bilingual) {
    super(wording.en);
    this.name = "VCardError";
  }
}

const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const BEGIN = /^\s*BEGIN:\s*VCARD\s*$/i;
const END = /^\s*END:\s*VCARD\s*$/i;

/** The whole lines of each card. A card nested in another (an AGENT) is left out. */
export function cardLines(text: string): string[][] {
  const cards: string[][] = [];
  let depth = 0;
  let previous = "";
  for (const line of unfold(text)) {
    if (BEGIN.test(line)) {
      if (depth > 0 && !/^AGENT\b/i.test(previous)) throw cutShort(cards.length);
      if (depth++ === 0) cards.push([]);
    } else if (END.test(line)) depth = Math.max(0, depth - 1);
    else if (depth === 1) cards.at(-1)?.push(line.trim());
    previous = line;
  }
  if (depth > 0) throw cutShort(cards.length);
  if (cards.length > 0) return cards;
  throw new VCardError({
    en: "This is not a vCard file. Export your contacts as a .vcf file in UTF-8, and choose that.",
    vi: "Đây không phải tệp vCard. Hãy xuất danh bạ ra tệp .vcf (mã UTF-8) rồi chọn tệp đó.",
  });
}

function cutShort(card: number): VCardError {
  return new VCardError({
    en: `Contact ${card} in this file is cut short: it has no END:VCARD. Export the file again.`,
    vi: `Liên hệ thứ ${card} trong tệp bị cắt dở, thiếu END:VCARD. Hãy xuất lại tệp.`,
  });
}

/** A line goes on after a leading blank or, in quoted-printable, after a trailing "=". */
function unfold(text: string): string[] {
  const lines: string[][] = [];
  let isQuoted = false;
  for (const raw of text.replaceAll("\r\r\n", "\n").split(/\r\n|\r|\n/)) {
    const parts = lines.at(-1);
    const last = parts?.at(-1)?.trimEnd();
    const isMarker = BEGIN.test(raw) || END.test(raw);
    if (parts && !isMarker && isQuoted && last?.endsWith("="))
      parts.splice(-1, 1, last.slice(0, -1), raw);
    else if (parts && !isMarker && /^[ \t]/.test(raw)) parts.push(raw.slice(1));
    else if (raw !== "") {
      lines.push([raw]);
      isQuoted = QUOTED_PRINTABLE.test(raw);
    }
  }
  return lines.map((parts) => parts.join(""));
}

/** Android writes every accented name as quoted-printable, which the parser leaves as it is. */
export function decodeLine(line: string): string {
  if (!QUOTED_PRINTABLE.test(line)) return line;
  const start = line.indexOf(":");
  const head = line.slice(0, start);
  const decoder = decoderFor(/CHARSET="?([\w-]+)/i.exec(head)?.[1] ?? "utf-8");
  const value = line
    .slice(start)
    .replace(/(?:=[0-9a-f]{2})+/gi, (run) =>
      decoder.decode(Uint8Array.from(run.slice(1).split("="), (hex) => parseInt(hex, 16))),
    );
  return head + value;
}

function decoderFor(charset: string): InstanceType<typeof TextDecoder> {
  try {
    return new TextDecoder(charset.replace(/^us-ascii$/i, "utf-8") as "utf-8");
  } catch {
    throw new VCardError({
      en: `This file is in the ${charset} encoding, which cannot be read here. Export it in UTF-8.`,
      vi: `Tệp dùng bảng mã ${charset} nên không đọc được. Hãy xuất lại bằng mã UTF-8.`,
    });
  }
}
