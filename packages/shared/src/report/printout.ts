import { escape } from "html-escaper";

/** A row with one cell heads the rows below it. Numbers are set to the right. */
export interface PrintedTable {
  title: string;
  header: string[];
  rows: (string | number)[][];
  note?: string;
}

export interface Printout {
  language: string;
  title: string;
  subtitle: string;
  tiles: { label: string; figure: string; hint?: string }[];
  tables: PrintedTable[];
  footer: string;
}

const STYLE = `
@page { size: A4; margin: 14mm }
body { margin: 0; font: 10pt/1.36 system-ui, Roboto, Arial, sans-serif; color: #1c1c22 }
h1 { margin: 0; font-size: 20pt }
h2 { margin: 16pt 0 4pt; font-size: 12pt; color: #5b4fd6; break-after: avoid }
p, small, thead { margin: 4pt 0; color: #5d5d6a }
section { display: flex; gap: 6pt; margin-top: 10pt }
section div { flex: 1; padding: 8pt; border: 1px solid #d5d5de; border-radius: 8pt }
section b { display: block; font-size: 16pt }
table { width: 100%; border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 3pt 8pt 3pt 0; border-bottom: 1px solid #d5d5de; text-align: left; vertical-align: top; overflow-wrap: break-word; max-width: 75mm }
tbody th { padding-top: 7pt; break-after: avoid }
.n { text-align: right }`;

function tableHtml({ title, header, rows, note }: PrintedTable): string {
  const isNumber = header.map((_, column) => rows.some((row) => typeof row[column] === "number"));
  const cells = (tag: string, row: (string | number)[]): string =>
    row
      .map(
        (cell, at) => `<${tag}${isNumber[at] ? ' class="n"' : ""}>${escape(String(cell))}</${tag}>`,
      )
      .join("");
  const body = rows.map((row) =>
    row.length === 1
      ? `<tr><th colspan="${header.length}">${escape(String(row[0]))}</th></tr>`
      : `<tr>${cells("td", row)}</tr>`,
  );
  const table = `<table><thead><tr>${cells("th", header)}</tr></thead><tbody>${body.join("")}</tbody></table>`;
  return `<h2>${escape(title)}</h2>${rows.length > 0 ? table : ""}${note ? `<p>${escape(note)}</p>` : ""}`;
}

/** A whole A4 document, in which every given string is text. */
export function printoutHtml({
  language,
  title,
  subtitle,
  tiles,
  tables,
  footer,
}: Printout): string {
  const figures = tiles.map(
    ({ label, figure, hint = "" }) =>
      `<div><small>${escape(label)}</small><b>${escape(figure)}</b><small>${escape(hint)}</small></div>`,
  );
  return `<!doctype html><html lang="${escape(language)}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>${escape(title)}</title><style>${STYLE}</style></head>
<body><h1>${escape(title)}</h1><p>${escape(subtitle)}</p><section>${figures.join("")}</section>
${tables.map(tableHtml).join("\n")}<p>${escape(footer)}</p></body></html>`;
}
