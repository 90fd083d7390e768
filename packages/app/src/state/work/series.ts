import {
  type SeriesEdit,
  seriesPatch,
  type SeriesScope,
  scopesOf,
} from "@nhip/shared/work/seriesEdits";
import { t } from "../../strings/workTask";
import { choose } from "../confirm";
import { currentMe } from "../session";
import { changeTask } from "./actions";

export function askScope<Scope extends SeriesScope>(
  question: { title: string; message?: string },
  scopes: Scope[],
): Promise<Scope | undefined> {
  const options = scopes.map((value) => ({ value, label: t(value) }));
  return choose({ ...question, cancelLabel: t("goBack") }, options);
}

/** Saves an edit, first asking how much of its series it is for. Undefined if the user backs out. */
export async function editSeries(edit: SeriesEdit): Promise<SeriesScope | undefined> {
  const { task } = edit;
  const scopes = scopesOf(edit, currentMe().user.id);
  const scope =
    scopes.length > 1
      ? await askScope({ title: t("editWhich"), message: task.title }, scopes)
      : "all";
  if (scope) await changeTask(task.id, seriesPatch(edit, scope));
  return scope;
}
