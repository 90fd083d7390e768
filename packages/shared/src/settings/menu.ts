import { z } from "zod";
import { text } from "../fields";
import { definePersonal } from "../personal/define";

export const MENU_ID = "menu";
export const ALWAYS_VISIBLE = "settings";

const menuItemSchema = z.object({ key: text(40), order: z.int(), visible: z.boolean() });
export type MenuItem = z.output<typeof menuItemSchema>;

/** One record, so that a new order is saved in one step. */
export const menuDefinition = definePersonal({
  name: "menu",
  schema: z.object({ id: z.literal(MENU_ID), items: z.array(menuItemSchema).max(100) }),
});

/** The modules in the user's order. One that the saved menu does not know is shown, at the end. */
export function arrangeMenu<Module extends { key: string }>(
  modules: readonly Module[],
  items: readonly MenuItem[],
): (Module & MenuItem)[] {
  const saved = new Map(items.map((item) => [item.key, item]));
  const end = Math.max(-1, ...items.map(({ order }) => order)) + 1;
  return modules
    .map((module, index) => ({
      ...module,
      order: saved.get(module.key)?.order ?? end + index,
      visible: module.key === ALWAYS_VISIBLE || (saved.get(module.key)?.visible ?? true),
    }))
    .sort((a, b) => a.order - b.order);
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const others = items.filter((_, index) => index !== from);
  return [...others.slice(0, to), ...items.slice(from, from + 1), ...others.slice(to)];
}
