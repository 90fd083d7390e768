import type { z } from "zod";

/** A kind of record that lives on the phone alone, and leaves it only in a backup or by consent. */
export interface PersonalDefinition<T extends { id: string } = { id: string }, Input = unknown> {
  /** Names the records in storage and in backups, so it never changes. */
  name: string;
  schema: z.ZodType<T, Input>;
}

/** A new record. It gets an id unless it brings one. */
export type PersonalDraft<Input> = Input extends unknown
  ? Omit<Input, "id"> & { id?: string }
  : never;

export function definePersonal<T extends { id: string }, Input>(
  definition: PersonalDefinition<T, Input>,
): PersonalDefinition<T, Input> {
  return definition;
}
