import { guide, type Guide, guideBody } from "@nhip/shared/api/guides";
import { LOCALES } from "@nhip/shared/locale";
import { viewerOf } from "@nhip/shared/records/viewer";
import { z } from "zod";
import type { Account } from "../accounts/caller";
import { runOnce } from "../db/statement";
import { forbidden, notFound } from "../http/refusal";
import { publicRoute, route } from "../http/route";
import { guideIn, writtenGuides } from "./store";

const localeQuery = z.object({ locale: z.enum(LOCALES).optional() });

function requireGroupAdmin(caller: Account): void {
  if (!viewerOf(caller, null).isGroupAdmin) throw forbidden();
}

export const guideRoutes = [
  publicRoute({
    method: "GET",
    path: "/guides",
    summary: "List the guides that admins have written",
    reply: z.object({ items: z.array(guide) }),
    handle: async ({ db }) => ({ items: await writtenGuides(db) }),
  }),

  publicRoute({
    method: "GET",
    path: "/guides/:screenCode",
    summary: "A screen's guide, if an admin has written one",
    query: localeQuery,
    reply: guide,
    async handle({ db, params, query, locale }) {
      const guides = await writtenGuides(db, params.screenCode);
      const found = guideIn(guides, query.locale ?? locale) ?? guideIn(guides, query.locale);
      if (!found) throw notFound();
      return found;
    },
  }),

  route({
    method: "PUT",
    path: "/guides/:screenCode",
    summary: "Write a screen's guide, in one language or for all",
    body: guideBody,
    reply: guide,
    handle: ({ write, params, body: { bodyMarkdown, locale = null }, now }) =>
      write(async (tx, caller): Promise<Guide> => {
        requireGroupAdmin(caller);
        const updatedAt = new Date(now).toISOString();
        const row = {
          screenCode: params.screenCode!,
          locale: locale ?? "",
          bodyMarkdown,
          updatedAt,
        };
        await runOnce(tx, (db) =>
          db
            .insertInto("guides")
            .values(row)
            .onConflict((conflict) => conflict.columns(["screenCode", "locale"]).doUpdateSet(row)),
        );
        return { ...row, locale };
      }),
  }),

  route({
    method: "DELETE",
    path: "/guides/:screenCode",
    summary: "Go back to the bundled guide",
    query: localeQuery,
    handle: ({ write, params, query }) =>
      write(async (tx, caller) => {
        requireGroupAdmin(caller);
        await runOnce(tx, (db) =>
          db
            .deleteFrom("guides")
            .where("screenCode", "=", params.screenCode!)
            .where("locale", "=", query.locale ?? ""),
        );
      }),
  }),
];
