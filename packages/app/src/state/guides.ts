import type { Guide } from "@nhip/shared/api/guides";
import { bundledGuide } from "@nhip/shared/guides/index";
import { ApiError } from "@nhip/sync/api/errors";
import { localValue } from "./localValues";
import { currentLocale } from "./preferences";
import { publicApi } from "./session";

const PATIENCE_MS = 3000;

/** The company's own text, or while the server is out of reach the last one read; else the bundled one. */
export async function readGuide(code: string): Promise<string | undefined> {
  const locale = currentLocale();
  // With nobody signed in, nothing is kept.
  const kept = localValue<string | null>(`guide/${code}/${locale}`, null);
  const keep = (text: string | null): Promise<string | null> =>
    kept.set(text).then(
      () => text,
      () => text,
    );
  const written = await publicApi()
    ?.get<Guide>(`/guides/${encodeURIComponent(code)}`, {
      params: { locale },
      timeoutMs: PATIENCE_MS,
      quiet: true,
    })
    .then(
      ({ bodyMarkdown }) => keep(bodyMarkdown),
      (error: unknown) =>
        error instanceof ApiError && error.status === 404
          ? keep(null)
          : kept.read().catch(() => null),
    );
  return written ?? bundledGuide(code, locale);
}
