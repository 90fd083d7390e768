import { screenCode } from "@nhip/shared/api/guides";
import { bundledGuide, bundledGuides } from "@nhip/shared/guides/index";
import { LANGUAGE_NAMES, type Locale, LOCALES } from "@nhip/shared/locale";
import { isSafeLink } from "@nhip/shared/markdown";
import type { Context } from "hono";
import { html, raw } from "hono/html";
import MarkdownIt from "markdown-it";
import type { Session } from "../db/driver";
import { guideIn, writtenGuides } from "../guides/store";
import { requestedLocale, SAFE_HEADERS } from "../http/replies";

const WORDS = {
  en: { help: "Help", missing: "Guide not available", app: "Open Nhịp" },
  vi: { help: "Hướng dẫn", missing: "Chưa có hướng dẫn", app: "Mở Nhịp" },
};

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.6 system-ui, sans-serif; }
  body { max-width: 42rem; margin: 0 auto; padding: 1rem; overflow-wrap: anywhere;
    background: light-dark(#f6f6fa, #0b0b0f); color: light-dark(#1c1c22, #ececf1); }
  nav { display: flex; gap: 1.25rem; flex-wrap: wrap; }
  nav a, .topics a { display: block; padding: 0.55rem 0; }
  main { margin-top: 0.5rem; padding: 0.25rem 1.25rem 1rem; border-radius: 16px;
    background: light-dark(#fff, #17171d); }
  a { color: light-dark(#5b4fd6, #a79ffa); }
  h1 { line-height: 1.3; }
  .topics { list-style: none; padding: 0; }
  pre { overflow-x: auto; }
`;

const HEADERS = {
  ...SAFE_HEADERS,
  "Content-Security-Policy": `default-src 'none'; style-src 'sha256-${Bun.SHA256.hash(STYLE, "base64")}'; frame-ancestors 'none'`,
  "Cache-Control": "no-cache",
  Vary: "Accept-Language",
};

/** HTML stays text, and only links to the web, mail or phones become links. */
const markdown = new MarkdownIt({ html: false }).disable("image");
markdown.validateLink = isSafeLink;

function titleOf(text: string, code: string): string {
  return /^# (.+)/.exec(text)?.[1] ?? code;
}

/** The text of each guide by screen code: the admin's, else the bundled one. */
async function guidesIn(db: Session, locale: Locale, only?: string): Promise<[string, string][]> {
  const written = Map.groupBy(await writtenGuides(db, only), (guide) => guide.screenCode);
  const codes = only ? [only] : new Set([...Object.keys(bundledGuides), ...written.keys()]);
  return [...codes].flatMap((code) => {
    const own = written.get(code) ?? [];
    const text =
      guideIn(own, locale)?.bodyMarkdown ?? bundledGuide(code, locale) ?? own[0]?.bodyMarkdown;
    return text ? [[code, text]] : [];
  });
}

export async function serveHelp(c: Context, db: Session): Promise<Response> {
  const locale = LOCALES.find((one) => one === c.req.query("locale")) ?? requestedLocale(c) ?? "en";
  const words = WORDS[locale];
  const other = locale === "vi" ? "en" : "vi";
  const page = async (title: string, content: unknown, status: 200 | 404): Promise<Response> =>
    c.html(
      html`<!doctype html>
        <html lang="${locale}">
          <head>
            <meta charset="utf-8" />
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <title>${title} · Nhịp</title>
            ${raw(`<style>${STYLE}</style>`)}
          </head>
          <body>
            <nav>
              <a href="/help?locale=${locale}">${words.help}</a>
              <a href="/">${words.app}</a>
              <a href="?locale=${other}">${LANGUAGE_NAMES[other]}</a>
            </nav>
            <main>${content}</main>
          </body>
        </html>`,
      status,
      HEADERS,
    );

  const code = c.req.param("screenCode");
  if (code === undefined) {
    const topics = (await guidesIn(db, locale)).map(
      ([code, text]) =>
        html`<li><a href="/help/${code}?locale=${locale}">${titleOf(text, code)}</a></li>`,
    );
    return page(
      words.help,
      html`<h1>${words.help}</h1>
        <ul class="topics">
          ${topics}
        </ul>`,
      200,
    );
  }
  const text = screenCode.safeParse(code).success && (await guidesIn(db, locale, code))[0]?.[1];
  if (!text) return page(words.missing, html`<h1>${words.missing}</h1>`, 404);
  return page(titleOf(text, code), raw(markdown.render(text)), 200);
}
