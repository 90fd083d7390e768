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

export interface Standing {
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
export function viewerOf(standing: Standing, companyId: string | null): Viewer {
  const roleIn = (id: string | null | undefined): Role | null =>
    standing.memberships.find((membership) => membership.companyId === id)?.role ?? null;
  const { companies } = standing;
  const own = roleIn(companyId);
  const inParent = roleIn(companies.find((company) => company.id === companyId)?.parentGroupId);
  return {
    userId: standing.user.id,
    role: isManager({ role: inParent }) && own !== "admin" ? inParent : own,
    inGroup: standing.memberships.length > 0,
    isGroupAdmin: roleIn(companies.find((company) => !company.parentGroupId)?.id) === "admin",
  };
}

/** The companies in which the user holds a role, and so the ones to pull. */
export function workCompanies<S extends Standing>(standing: S): S["companies"][number][] {
  return standing.companies.filter((company) => viewerOf(standing, company.id).role !== null);
}
