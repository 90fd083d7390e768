import { z } from "zod";
import { id, instant, omissible } from "../fields";
import type { Bilingual } from "../locale";
import type { Viewer } from "./viewer";

type Shape = Record<string, z.ZodType>;
type Values<S extends Shape> = { [K in keyof S]: z.output<S[K]> };

export type Stored = {
  id: string;
  companyId: string;
  creatorId: string;
  createdAt: string;
  /** The latest stamp among the record's fields. */
  updatedAt: string;
  /** Grows with each change on the server; 0 until the server has the record. */
  revision: number;
};

/** Any record, for code that serves every resource alike. */
export type AnyRecord = Omit<Stored, "companyId"> & {
  companyId: string | null;
  [field: string]: unknown;
};

/** Who makes an edit, and when. */
export interface Edit {
  userId: string;
  stamp: string;
  /** Why, in the user's words. */
  reason?: string | null;
  /** Shared by the edits that one action makes, which are then told as one notice. */
  bulkId?: string;
}

/** Why an edit is refused. */
export interface Objection {
  code: "forbidden" | "invalid";
  field: string;
  message: Bilingual;
}

export interface Rights<T> {
  /**
   * Everyone in the group, everyone in the company, whoever reads the parent, the user in `toId`
   * alone, or managers and the listed users.
   */
  read: "group" | "members" | "parent" | "recipient" | ((record: T) => string[]);
  /** Of a record with listed readers: the user whose department head manages it. */
  holder?(record: T): string;
  write(viewer: Viewer, record: T, parent?: AnyRecord): boolean;
  /** These two default to `write`. */
  create?(viewer: Viewer, record: T, parent?: AnyRecord): boolean;
  delete?(viewer: Viewer, record: T, parent?: AnyRecord): boolean;
  /** A further test of what an edit turns the record into. It defaults to `write`. */
  change?(viewer: Viewer, after: T, before: T): boolean;
  /** Refuses what `change` allows, where the user should hear why. */
  objection?(viewer: Viewer, after: T, before: T): Objection | undefined;
}

export interface Description<F extends Shape, D extends keyof F, X extends Shape, T> {
  /** What people enter. The schemas hold no defaults, so that a patch changes only what it names. */
  fields: F;
  defaults?: (edit: Edit) => Pick<Values<F>, D>;
  /** What is worked out from the rest, and never sent. */
  derived?: X;
  /** What only a patch holds: maps in which each key wins or loses by itself, for `settle` to apply. */
  keyed?: Shape;
  /** What only a patch holds, and the server carries out in place of merging. */
  orders?: Shape;
  /** What a draft or patch may say about the edit itself. The record does not keep it. */
  remarks?: Shape;
  /** Puts a patch in the form in which it is sent and merged. */
  prepare?: (changes: Partial<T>, record: T) => object;
  /** Fills the derived fields and keeps the others consistent, after every edit. */
  settle?: (record: T, before: T | undefined, edit: Edit, parent?: AnyRecord) => T;
  /** Fields that are set once, at creation. */
  fixed?: (keyof F & string)[];
  /** Fields that an edit replaces as one. */
  together?: (keyof F & string)[][];
  /**
   * Fields that `rule` ties, and that merge apart for as long as it holds. A patch to some of them
   * names the rest as its author saw them, in `alongside`, so that the later edit can stand whole.
   */
  tied?: (keyof F & string)[];
  /** Fields that hold ids, with the resource that they name. `members` are named by user id. */
  references?: { [K in keyof F]?: string | ((record: T) => string | undefined) };
  /** The reference that rights, `settle` and deletion follow. */
  parent?: keyof F & string;
  /** What becomes of the record when its parent is deleted. */
  orphan?: "delete" | "unlink";
  /** A rule across fields. */
  rule?: (record: T, timeZone: string) => { field: string; message: Bilingual } | undefined;
  /** `companyId` may be null, for the whole group. */
  groupWide?: true;
  rights: Rights<T>;
}

export interface Resource<
  F extends Shape = Shape,
  D extends keyof F = string,
  X extends Shape = Shape,
  T = AnyRecord,
> extends Description<F, D, X, T> {
  draft: z.ZodType<Record<string, unknown>>;
  patch: z.ZodType<Record<string, unknown>>;
  record: z.ZodType;
}

export type RecordFrom<F extends Shape, X extends Shape> = Stored & Values<F> & Values<X>;

export type TypesOf<R> =
  R extends Resource<infer F, infer D, infer _X, infer T>
    ? { record: T; fields: Values<F>; optional: D }
    : never;

function defaulted(field: z.ZodType): z.ZodType {
  return field.safeParse(null).success ? field.optional() : omissible(field);
}

export function defineResource<
  F extends Shape,
  D extends keyof F = never,
  X extends Shape = Record<never, never>,
>(
  description: Description<F, D, X, NoInfer<RecordFrom<F, X>>>,
): Resource<F, D, X, RecordFrom<F, X>> {
  const {
    fields,
    derived,
    keyed,
    orders,
    tied,
    remarks,
    defaults,
    fixed = [],
    groupWide,
  } = description;
  const optional = Object.keys(defaults?.({ userId: "", stamp: "" }) ?? {});
  const entries = Object.entries(fields);
  const companyId = groupWide ? id.nullable() : id;
  return {
    ...description,
    draft: z.object({
      id: omissible(id),
      companyId: groupWide ? companyId.optional() : companyId,
      ...Object.fromEntries(
        entries.map(([key, field]) => [key, optional.includes(key) ? defaulted(field) : field]),
      ),
      ...remarks,
      updatedAt: omissible(instant),
    }),
    patch: z
      .object({
        ...Object.fromEntries(entries.filter(([key]) => !fixed.includes(key))),
        ...keyed,
        ...orders,
        ...(tied && {
          alongside: z
            .object(Object.fromEntries(entries.filter(([key]) => tied.includes(key))))
            .partial(),
        }),
        ...remarks,
        updatedAt: omissible(instant),
      })
      .partial(),
    record: z.object({
      id,
      companyId,
      ...fields,
      ...derived,
      creatorId: id,
      createdAt: instant,
      updatedAt: instant,
      revision: z.int(),
    }),
  };
}
