import type { Day } from "@nhip/shared/days";
import type { FieldsOf, RecordOf } from "@nhip/shared/records/resources";
import type { Viewer } from "@nhip/shared/records/viewer";
import { router } from "expo-router";
import type { ComponentType } from "react";
import type { z } from "zod";
import type { Form } from "../forms/useRecordForm";
import type { IconName } from "../kit/Icon";
import type { SwipeAction } from "../kit/SwipeRow";

export type PlainType =
  | "prospect-companies"
  | "prospect-contacts"
  | "needs"
  | "listings"
  | "vehicles"
  | "maintenance-items"
  | "sales-scripts"
  | "handbook-articles"
  | "directory-entries";

export interface RecordProps<R extends PlainType> {
  record: RecordOf<R>;
}

export interface FieldsProps<R extends PlainType> {
  form: Form<FieldsOf<R> & { companyId: string | null }>;
  companyId: string;
  isNew: boolean;
}

/** All that a plain company module says about its records. The list, detail and form are shared. */
export interface Kind<R extends PlainType> {
  type: R;
  icon: IconName;
  guide: string;
  /** Who adds these, for the empty list of someone who may not. */
  keepers: "bySales" | "byManagers" | "byAdmins";
  deleteMessage?: "deleteCompany" | "deleteContact" | "deleteVehicle";
  titleOf(record: RecordOf<R>): string;
  search(records: readonly RecordOf<R>[], query: string): readonly RecordOf<R>[];
  /** By title, unless given. */
  compare?(first: RecordOf<R>, second: RecordOf<R>): number;
  blank(context: { userId: string; today: Day }): FieldsOf<R>;
  /** Stricter schemas for fields whose value none of the company's other records may have. */
  distinctFrom?(others: readonly RecordOf<R>[]): Record<string, z.ZodType>;
  /** Offered on a swipe and on the detail screen. */
  actions?(record: RecordOf<R>, rights: Rights): SwipeAction[];
  Card: ComponentType<RecordProps<R>>;
  Details: ComponentType<RecordProps<R>>;
  Fields: ComponentType<FieldsProps<R>>;
}

export interface Rights {
  viewer: Viewer;
  mayEdit: boolean;
  mayDelete: boolean;
}

export function openRecord(type: PlainType, id: string): void {
  router.push({ pathname: "/records/[type]/[id]", params: { type, id } });
}

/** With an `id` it edits that record; otherwise the values prefill a new one. */
export function openRecordForm(
  type: PlainType,
  values: Record<string, string | undefined> = {},
): void {
  router.push({ pathname: "/records/[type]/form", params: { ...values, type } });
}
