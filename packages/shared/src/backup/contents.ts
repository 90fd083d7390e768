import { z } from "zod";
import type { Locale } from "../locale";
import { check } from "../problems";
import { BackupError } from "./errors";
import { BACKUP_KINDS } from "./kinds";

/** What a backup holds once decrypted. */
export interface BackupContents {
  /** Theme, language and text size. */
  settings: Record<string, string>;
  /** By the name of their kind. */
  records: Record<string, readonly { id: string }[]>;
}

const outline = z.object({
  settings: z.record(z.string(), z.string()),
  records: z.record(z.string(), z.array(z.unknown())),
});

const RECORDS_PER_STEP = 2000;

/** Checks each record against its schema. `onProgress` is awaited, so that the screen can draw. */
export async function checkContents(
  decrypted: unknown,
  locale: Locale,
  onProgress?: (fraction: number) => unknown,
): Promise<BackupContents> {
  const given = outline.safeParse(decrypted).data;
  if (!given) throw new BackupError("damaged", locale);
  const unknown = Object.keys(given.records).find((key) =>
    BACKUP_KINDS.every(({ name }) => name !== key),
  );
  if (unknown !== undefined) throw new BackupError("newer", locale, unknown.slice(0, 40));

  const total = Object.values(given.records).reduce((sum, { length }) => sum + length, 0);
  const records: BackupContents["records"] = {};
  let done = 0;
  for (const { name, schema, label } of BACKUP_KINDS) {
    const byId = new Map<string, { id: string }>();
    for (const record of given.records[name] ?? []) {
      const checked = check(schema, record, locale);
      if (!checked.ok || byId.has(checked.value.id)) {
        const field = checked.ok ? "id" : checked.problems[0].field;
        throw new BackupError("invalid", locale, `${label[locale]} ${byId.size + 1}, ${field}`);
      }
      byId.set(checked.value.id, checked.value);
      if (++done % RECORDS_PER_STEP === 0) await onProgress?.(done / total);
    }
    records[name] = [...byId.values()];
  }
  return { settings: given.settings, records };
}

export function withoutPhotos({ settings, records }: BackupContents): BackupContents {
  const places = records.places?.map((place) => ({ ...place, photoUris: [] })) ?? [];
  return { settings, records: { ...records, places, photos: [] } };
}
