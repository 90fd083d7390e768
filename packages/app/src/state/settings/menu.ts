import { arrangeMenu, MENU_ID, menuDefinition, type MenuItem } from "@nhip/shared/settings/menu";
import { type Module, MODULES } from "../modules";
import { type LoadStatus, personalRecords, useFoundRecord } from "../records";
import { useCompanies, useMe } from "../session";
import { useHasProspects } from "./useHasProspects";

export type MenuEntry = Module & MenuItem;

const menus = personalRecords(menuDefinition);

/** The modules that the user may open, hidden ones included, in their order. */
export function useMenu(): { entries: MenuEntry[]; status: LoadStatus; retry(): void } {
  const { record, status, retry } = useFoundRecord(menus, MENU_ID);
  const has = {
    company: useCompanies().length > 0,
    prospects: useHasProspects(),
    admin: useMe().memberships.some(({ role }) => role === "admin"),
  };
  const modules = MODULES.filter((module) => !("needs" in module) || has[module.needs]);
  return { entries: arrangeMenu(modules, record?.items ?? []), status, retry };
}

/** Empty for the moment that the menu takes to load, so that hidden modules never flash. */
export function useVisibleModules(): Module[] {
  const { entries, status } = useMenu();
  return status === "loading" ? [] : entries.filter(({ visible }) => visible);
}

export async function saveMenu(entries: readonly MenuEntry[]): Promise<void> {
  const items = entries.map(({ key, visible }, order) => ({ key, order, visible }));
  await menus.create({ id: MENU_ID, items });
}

export function restoreDefaultMenu(): Promise<void> {
  return menus.remove(MENU_ID);
}
