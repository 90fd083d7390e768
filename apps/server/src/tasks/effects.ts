import { audienceOf } from "@nhip/shared/inbox/audience";
import type { Split, Task } from "@nhip/shared/records/task";
import { passesOn } from "@nhip/shared/work/series";
import { tellOfDeletion } from "../notices/activity";
import { tell } from "../notices/send";
import type { Effects } from "../records/effects";
import { taskColumns } from "./columns";
import { forgetHistory, recordHistory } from "./history";
import { hasSameTerms } from "./search";
import { reindexLater } from "./searchIndex";
import { mindRest, splitSeries } from "./split";
import { makeSuccessor } from "./successor";

export const taskEffects: Effects = {
  columns: (task, timeZone) => taskColumns(task as Task, timeZone),

  async stored({ tx }, { row, record }, before) {
    if (!before || !hasSameTerms(before as Task, record as Task)) await reindexLater(tx, row);
  },

  ordered: (writing, entry, { split }, edit) => splitSeries(writing, entry, split as Split, edit),

  async edited(writing, entry, edit, stored) {
    const before = stored as Task | undefined;
    if (before) await recordHistory(writing.tx, entry, before, edit);
    const task = entry.record as Task;
    if (before) await mindRest(writing, task, before, edit);
    await tell(writing, task, audienceOf(task, before), { bulkId: edit.bulkId, before });
    if (passesOn(task, before)) await makeSuccessor(writing, entry, edit);
  },

  async deleted(writing, { row, record }) {
    await reindexLater(writing.tx, row);
    await forgetHistory(writing.tx, row);
    await tellOfDeletion(writing, record as Task);
  },
};
