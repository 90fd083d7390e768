import type { IconName } from "../components/kit/Icon";

/** A membership; prospects to read or the right to add them; or the admin's role. */
type Need = "company" | "prospects" | "admin";

/** Home's grid, in its default order. */
export const MODULES = [
  { key: "work", icon: "checkbox-outline", href: "/work", needs: "company" },
  { key: "family", icon: "school-outline", href: "/family" },
  { key: "people", icon: "people-outline", href: "/people" },
  { key: "assistants", icon: "sparkles-outline", href: "/assistants" },
  { key: "events", icon: "gift-outline", href: "/events" },
  { key: "money", icon: "wallet-outline", href: "/money" },
  { key: "places", icon: "restaurant-outline", href: "/places" },
  { key: "opportunities", icon: "trending-up-outline", href: "/opportunities", needs: "prospects" },
  { key: "symbiosis", icon: "swap-horizontal-outline", href: "/symbiosis", needs: "company" },
  { key: "scripts", icon: "chatbubbles-outline", href: "/scripts", needs: "company" },
  { key: "vehicles", icon: "car-outline", href: "/vehicles", needs: "company" },
  { key: "maintenance", icon: "construct-outline", href: "/maintenance", needs: "company" },
  { key: "handbook", icon: "book-outline", href: "/handbook", needs: "company" },
  { key: "specialised", icon: "library-outline", href: "/specialised", needs: "company" },
  { key: "directory", icon: "id-card-outline", href: "/directory", needs: "company" },
  { key: "admin", icon: "shield-checkmark-outline", href: "/admin", needs: "admin" },
  { key: "settings", icon: "settings-outline", href: "/settings" },
] as const satisfies { key: string; icon: IconName; href: string; needs?: Need }[];

export type Module = (typeof MODULES)[number];
export type ModuleKey = Module["key"];
