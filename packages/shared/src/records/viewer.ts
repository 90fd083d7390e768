export const ROLES = ["staff", "sales", "manager", "admin"] as const;
export type Role = (typeof ROLES)[number];

/** What a manager manages. With `team` they are a department head. Other roles ignore it. */
export const MANAGER_SCOPES = ["company", "team"] as const;
export type ManagerScope = (typeof MANAGER_SCOPES)[number];

/** A user as seen from one company: all that the rights depend on. */
export interface Viewer {
  userId: string;
  /** The role held in the company, directly or through its parent. */
  role: Role | null;
  /** Only a department head has this: their team, if any, and its members. */
  department?: { teamId: string | null; userIds: readonly string[] };
  /** Belongs to at least one company of the group. */
  inGroup: boolean;
  /** Administers the top company. */
  isGroupAdmin: boolean;
}

interface Post {
  companyId: string;
  role: Role;
  teamId?: string | null;
  scope?: ManagerScope;
  managedIds?: readonly string[];
}

export interface Affiliations {
  user: { id: string };
  memberships: readonly Post[];
  companies: readonly { id: string; parentGroupId: string | null }[];
}

export function isHead(post: { role: Role | null; scope?: ManagerScope }): boolean {
  return post.role === "manager" && post.scope === "team";
}

/** Manages anything: the whole company, or a department. */
export function isLeader(viewer: Pick<Viewer, "role">): boolean {
  return viewer.role === "manager" || viewer.role === "admin";
}

/** Manages the whole company. */
export function isManager(viewer: Viewer): boolean {
  return isLeader(viewer) && !viewer.department;
}

/** Whether the viewer is a manager for what this user holds. */
export function manages(viewer: Viewer, userId: unknown): boolean {
  return viewer.department?.userIds.includes(userId as string) ?? isLeader(viewer);
}

export function isAdmin(viewer: Pick<Viewer, "role">): boolean {
  return viewer.role === "admin";
}

/** `companyId` is null for what belongs to the whole group. */
export function viewerOf(who: Affiliations, companyId: string | null): Viewer {
  const postIn = (id: string | null | undefined): Post | undefined =>
    who.memberships.find((membership) => membership.companyId === id);
  const { companies } = who;
  const own = postIn(companyId);
  const inParent = postIn(companies.find((company) => company.id === companyId)?.parentGroupId);
  const inherits = inParent && isLeader(inParent) && !isHead(inParent) && own?.role !== "admin";
  const post = inherits ? inParent : own;
  return {
    userId: who.user.id,
    role: post?.role ?? null,
    ...(post &&
      isHead(post) && {
        department: { teamId: post.teamId ?? null, userIds: post.managedIds ?? [] },
      }),
    inGroup: who.memberships.length > 0,
    isGroupAdmin: postIn(companies.find((company) => !company.parentGroupId)?.id)?.role === "admin",
  };
}

/** The companies in which the user holds a role, and so the ones to pull. */
export function workCompanies<S extends Affiliations>(who: S): S["companies"][number][] {
  return who.companies.filter((company) => viewerOf(who, company.id).role !== null);
}
