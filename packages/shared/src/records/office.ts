import { z } from "zod";
import { LIMITS } from "../api/limits";
import { day, id, optionalEmail, text } from "../fields";
import { defineResource } from "./define";
import { optionalPhone } from "./sales";
import { isAdmin, isManager } from "./viewer";

export const MAINTENANCE_STATUSES = ["pending", "done"] as const;
export const DIRECTORY_GROUPS = ["leadership", "admin", "other"] as const;

/** The sections that the handbooks show. An article's `section` is free text all the same. */
export const INTERNAL_SECTIONS = ["company", "team"] as const;
export const SPECIALISED_SECTIONS = ["bidding", "accounting", "construction"] as const;

const name = text(LIMITS.name);

export const teams = defineResource({
  fields: { name },
  rights: { read: "members", write: isAdmin },
});

export const vehicles = defineResource({
  fields: { plate: text(60), model: name, assignedTo: id.nullable() },
  defaults: () => ({ assignedTo: null }),
  references: { assignedTo: "members" },
  rights: { read: "members", write: isManager },
});

export const maintenanceItems = defineResource({
  fields: {
    vehicleId: id.nullable(),
    title: name,
    dueDate: day,
    status: z.enum(MAINTENANCE_STATUSES),
  },
  defaults: () => ({ vehicleId: null, status: "pending" as const }),
  references: { vehicleId: "vehicles" },
  parent: "vehicleId",
  orphan: "unlink",
  rights: {
    read: "members",
    write: (viewer, _item, vehicle) => isManager(viewer) || vehicle?.assignedTo === viewer.userId,
  },
});

export const handbookArticles = defineResource({
  fields: { section: text(100), title: name, bodyMarkdown: text(LIMITS.markdown) },
  groupWide: true,
  rights: { read: "members", write: isAdmin },
});

export const directoryEntries = defineResource({
  fields: {
    name,
    position: name,
    group: z.enum(DIRECTORY_GROUPS),
    phone: optionalPhone,
    email: optionalEmail,
  },
  defaults: () => ({ group: "other" as const, phone: null, email: null }),
  rights: { read: "group", write: isAdmin },
});
