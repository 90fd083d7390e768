export const ROLES = ["staff", "sales", "manager", "admin"] as const;
export type Role = (typeof ROLES)[number];

/** A user as seen from one company: all that the rights depend on. */
export interface Viewer {
  userId: string;
  /** The role held in the company, directly or through its parent. */
  role: Role | null;
  /** Belongs to at least one company of the group. */
  inGroup: boolean;
  /** Administers the top company. */
  isGroupAdmin: boolean;
}

export interface Affiliations {
  user: { id: string };
  memberships: readonly { companyId: string; role: Role }[];
  companies: readonly { id: string; parentGroupId: string | null }[];
}

export function isManager(viewer: Pick<Viewer, "role">): boolean {
  return viewer.role === "manager" || viewer.role === "admin";
}

export function isAdmin(viewer: Pick<Viewer, "role">): boolean {
  return viewer.role === "admin";
}

/** `companyId` is null for what belongs to the whole group. */
export function viewerOf(who: Affiliations, companyId: string | null): Viewer {
  const roleIn = (id: string | null | undefined): Role | null =>
    who.memberships.find((membership) => membership.companyId === id)?.role ?? null;
  const { companies } = who;
  const own = roleIn(companyId);
  const inParent = roleIn(companies.find((company) => company.id === companyId)?.parentGroupId);
  return {
    userId: who.user.id,
    role: isManager({ role: inParent }) && own !== "admin" ? inParent : own,
    inGroup: who.memberships.length > 0,
    isGroupAdmin: roleIn(companies.find((company) => !company.parentGroupId)?.id) === "admin",
  };
}

/** The companies in which the user holds a role, and so the ones to pull. */
export function workCompanies<S extends Affiliations>(who: S): S["companies"][number][] {
  return who.companies.filter((company) => viewerOf(who, company.id).role !== null);
}
