import { observable } from "@legendapp/state";
import { workFilter$ } from "./filter";

export const selectedIds$ = observable<string[]>([]);

// A task that a new filter hides must not stay selected unseen.
workFilter$.onChange(() => selectedIds$.set([]));

/** Selects them all, or clears them if all are selected. */
export function toggleSelected(ids: readonly string[]): void {
  const selected = new Set(selectedIds$.peek());
  const clears = ids.every((id) => selected.has(id));
  for (const id of ids) selected[clears ? "delete" : "add"](id);
  selectedIds$.set([...selected]);
}

export function startSelecting(id: string): void {
  workFilter$.selecting.set(true);
  selectedIds$.set([id]);
}
