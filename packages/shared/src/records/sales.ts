import { z } from "zod";
import { LIMITS } from "../api/limits";
import { id, optionalEmail, optionalText, text } from "../fields";
import { type AnyRecord, defineResource, type Edit } from "./define";
import { isLeader, manages, type Viewer } from "./viewer";

export const NEED_STATUSES = ["open", "won", "lost"] as const;
export const NEED_OWNER_TYPES = ["company", "contact"] as const;
export const LISTING_SIDES = ["sell", "buy"] as const;

const name = text(LIMITS.name);
export const optionalPhone = optionalText(60);

function sells(viewer: Viewer): boolean {
  return viewer.role === "sales" || isLeader(viewer);
}

function owns(viewer: Viewer, ownerId: string): boolean {
  return manages(viewer, ownerId) || (sells(viewer) && ownerId === viewer.userId);
}

/** The parent's owner, else the one that the record has, else its creator. */
function followOwner<T extends { salesOwnerId: string }>(
  record: T,
  _before: T | undefined,
  edit: Edit,
  parent?: AnyRecord,
): T {
  const inherited = parent?.salesOwnerId ?? parent?.ownerId;
  return { ...record, salesOwnerId: inherited ?? record.salesOwnerId ?? edit.userId };
}

export const prospectCompanies = defineResource({
  fields: {
    name,
    phone: optionalPhone,
    email: optionalEmail,
    industry: optionalText(LIMITS.name),
    ownerId: id,
  },
  defaults: ({ userId }) => ({ phone: null, email: null, industry: null, ownerId: userId }),
  references: { ownerId: "members" },
  rights: {
    read: (company) => [company.ownerId],
    holder: (company) => company.ownerId,
    write: (viewer, company) => owns(viewer, company.ownerId),
  },
});

export const prospectContacts = defineResource({
  fields: {
    prospectCompanyId: id.nullable(),
    name,
    title: optionalText(LIMITS.name),
    phone: optionalPhone,
    email: optionalEmail,
    /** Counts only for a contact without a company. */
    salesOwnerId: id,
  },
  defaults: ({ userId }) => ({
    prospectCompanyId: null,
    title: null,
    phone: null,
    email: null,
    salesOwnerId: userId,
  }),
  settle: followOwner,
  references: {
    prospectCompanyId: "prospect-companies",
    salesOwnerId: (contact) => (contact.prospectCompanyId ? undefined : "members"),
  },
  parent: "prospectCompanyId",
  orphan: "unlink",
  rights: {
    read: (contact) => [contact.salesOwnerId],
    holder: (contact) => contact.salesOwnerId,
    write: (viewer, contact) => owns(viewer, contact.salesOwnerId),
  },
});

export const needs = defineResource({
  fields: {
    ownerType: z.enum(NEED_OWNER_TYPES),
    ownerId: id,
    description: text(LIMITS.description),
    status: z.enum(NEED_STATUSES),
  },
  defaults: () => ({ status: "open" as const }),
  derived: { salesOwnerId: id },
  settle: followOwner,
  together: [["ownerType", "ownerId"]],
  references: {
    ownerId: (need) => (need.ownerType === "company" ? "prospect-companies" : "prospect-contacts"),
  },
  parent: "ownerId",
  orphan: "delete",
  rights: {
    read: (need) => [need.salesOwnerId],
    holder: (need) => need.salesOwnerId,
    write: (viewer, need) => owns(viewer, need.salesOwnerId),
  },
});

export const listings = defineResource({
  fields: {
    side: z.enum(LISTING_SIDES),
    title: name,
    description: text(LIMITS.description),
    contactName: name,
    contactPhone: text(60),
    contactEmail: optionalEmail,
  },
  defaults: () => ({ contactEmail: null }),
  rights: { read: "members", write: (viewer, listing) => owns(viewer, listing.creatorId) },
});

export const salesScripts = defineResource({
  fields: { title: name, stage: text(100), body: text(LIMITS.markdown) },
  rights: { read: "members", write: sells },
});
