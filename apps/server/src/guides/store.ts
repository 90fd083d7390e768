import type { Guide } from "@nhip/shared/api/guides";
import type { Locale } from "@nhip/shared/locale";
import type { Session } from "../db/driver";
import { runOnce } from "../db/statement";

/** The guides that admins have written: all of them, or one screen's. */
export async function writtenGuides(session: Session, screenCode?: string): Promise<Guide[]> {
  const rows = await runOnce(session, (db) =>
    db
      .selectFrom("guides")
      .selectAll()
      .$if(screenCode !== undefined, (query) => query.where("screenCode", "=", screenCode!))
      .orderBy("screenCode")
      .orderBy("locale"),
  );
  return rows.map((row) => ({ ...row, locale: (row.locale || null) as Locale | null }));
}

/** The text in this language, else the one for every language. Asked for none, any will do. */
export function guideIn(guides: Guide[], locale: Locale | undefined): Guide | undefined {
  if (!locale) return guides[0];
  return guides.find((guide) => guide.locale === locale) ?? guides.find((guide) => !guide.locale);
}
