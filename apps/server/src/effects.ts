import { attachmentEffects, deleteFilesOfComment } from "./files/effects";
import { tellOfComment } from "./notices/activity";
import type { EffectsByType } from "./records/effects";
import { vehicleEffects } from "./records/vehicles";
import { taskEffects } from "./tasks/effects";
import { reindexNamed } from "./tasks/searchIndex";

/** `records` serves every type alike. This is where a type adds what is particular to it. */
export const EFFECTS: EffectsByType = {
  tasks: taskEffects,
  projects: {
    async stored({ tx }, { record }, before) {
      if (before && before.name !== record.name) await reindexNamed(tx, "projectId", record.id);
    },
  },
  vehicles: vehicleEffects,
  attachments: attachmentEffects,
  comments: {
    deleted: deleteFilesOfComment,
    async edited(writing, entry, _edit, before) {
      if (!before) await tellOfComment(writing, entry);
    },
  },
  notices: { columns: ({ createdAt }) => ({ closedAt: Date.parse(createdAt) }) },
};
