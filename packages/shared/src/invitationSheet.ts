import { escape } from "html-escaper";
import QRCode from "qrcode";

export interface Slip {
  name: string;
  detail: string;
  url: string;
}

const STYLE = `
@page { margin: 12mm }
body { margin: 0; font: 10pt/1.36 system-ui, sans-serif }
article { display: inline-block; box-sizing: border-box; width: 33.3%; padding: 4mm; vertical-align: top;
  border: 1px dashed #999; text-align: center; break-inside: avoid; overflow-wrap: anywhere }
h2 { margin: 0; font-size: 12pt }
p { margin: 0; font-size: 9pt }
svg { width: 38mm; height: 38mm }`;

/** A page of slips to cut apart. Each stands alone, so each repeats the instruction. */
export async function invitationSheet(
  title: string,
  instruction: string,
  slips: Slip[],
): Promise<string> {
  const articles = await Promise.all(
    slips.map(async ({ name, detail, url }) => {
      const code = await QRCode.toString(url, { type: "svg" });
      return `<article><h2>${escape(name)}</h2><p>${escape(detail)}</p>${code}<p>${escape(instruction)}</p></article>`;
    }),
  );
  return `<!doctype html><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style>${articles.join("")}`;
}
