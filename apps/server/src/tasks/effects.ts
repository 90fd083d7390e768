import { audienceOf } from "@nhip/shared/inbox/audience";
import type { Task } from "@nhip/shared/records/task";
import { tell } from "../notices/send";
import type { Effects } from "../records/effects";
import { taskColumns } from "./columns";
import { forgetHistory, recordHistory } from "./history";
import { hasSameTerms } from "./search";
import { reindexLater } from "./searchIndex";
import { makeSuccessor } from "./successor";

export const taskEffects: Effects = {
  columns: (task, timeZone) => taskColumns(task as Task, timeZone),

  async stored({ tx }, { row, record }, before) {
    if (!before || !hasSameTerms(before as Task, record as Task)) await reindexLater(tx, row);
  },

  async edited(writing, entry, edit, before) {
    if (before) await recordHistory(writing.tx, entry, before, edit);
    const task = entry.record as Task;
    await tell(writing, task, audienceOf(task, before as Task | undefined), edit);
    if (before?.status !== "done") await makeSuccessor(writing, entry, edit);
  },

  async deleted({ tx }, { row }) {
    await reindexLater(tx, row);
    await forgetHistory(tx, row);
  },
};
