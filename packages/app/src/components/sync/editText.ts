import type { Split } from "@nhip/shared/records/task";
import { isPlainDay } from "@nhip/shared/work/when";
import type { Edit } from "@nhip/sync/company/edit";
import { editWord, isEditWord } from "../../strings/editWords";
import { t } from "../../strings/sync";
import { formatDay, formatInstant } from "../../ui/format";

/** Fields that hold an id or a code, which nobody typed. */
const NOT_TYPED = /(Id|At|Kind|Type)$|^(assignedTo|side|group)$/;

export function editHeading({ type, kind }: Edit): string {
  return `${editWord(type)} · ${t(kind)}`;
}

/** What the user entered, beyond the record's name: its task, and one line for each field. */
export function editLines(edit: Edit, today: string): string[] {
  const task = edit.taskTitle ? [t("inTask", { task: edit.taskTitle })] : [];
  return edit.type === "attachments" ? task : [...task, ...fieldLines(edit, today)];
}

function fieldLines(edit: Edit, today: string): string[] {
  const { split, ...fields } = edit.fields as { split?: Split };
  return Object.entries({ ...fields, ...split?.changes }).flatMap(([field, value]) => {
    if (!isEditWord(field)) {
      const isTyped = typeof value === "string" && !NOT_TYPED.test(field);
      return isTyped && value !== edit.label ? value : [];
    }
    if (field === "status" || field === "review")
      return isEditWord(value) ? `${editWord(field)}: ${editWord(value)}` : [];
    if (["start", "due", "dueDate", "requestedDue"].includes(field)) {
      if (typeof value !== "string") return [];
      const when = isPlainDay(value) ? formatDay(value) : formatInstant(value, today);
      return `${editWord(field)}: ${when}`;
    }
    return edit.kind === "update" ? editWord(field) : [];
  });
}
