import { readDate } from "../../reading/dates";
import { peopleCalled } from "../../reading/names";
import { only } from "../../reading/phrases";
import { beginsWithVerb } from "../../reading/verbs";
import type { QuickContext } from "./types";

const COLUMN = only(
  "stt|tt|#|no\\.?|(?:tên |nội dung |đầu )?(?:công việc|việc)|nội dung|hạng mục|nhiệm vụ|(?:người )?(?:phụ trách|thực hiện)|người làm|pic|(?:thời )?hạn(?: chót| hoàn thành)?|deadline|trạng thái|ghi chú|task|owner|assignee|due(?: date)?|status",
);
const CLOSED = only("(?:đã )?(?:xong|hoàn thành|hủy)|100 ?%|done|completed|cancell?ed");
const SAYS_NOTHING = only(
  "\\d+(?:\\.\\d+)?\\.?|[ivx]+|\\d+ ?%|chưa (?:làm|bắt đầu|thực hiện)|đang (?:làm|thực hiện)|to ?do|doing|in progress",
);

/** A pasted row as the line that says the same. Undefined for a header, or for work that is over. */
export function rowAsLine(
  cells: string[],
  { today, members }: QuickContext,
): { text: string; description?: string } | undefined {
  if (
    cells.filter((cell) => COLUMN.test(cell)).length > 1 ||
    cells.some((cell) => CLOSED.test(cell))
  )
    return undefined;
  const dates = cells.filter((cell) => readDate(cell, today, "recent"));
  const person = cells.find(
    (cell) => !dates.includes(cell) && peopleCalled(cell, members).length > 0,
  );
  const texts = cells.filter(
    (cell) => cell !== person && !dates.includes(cell) && !SAYS_NOTHING.test(cell),
  );
  const title = texts.find(beginsWithVerb) ?? [...texts].sort((a, b) => b.length - a.length)[0];
  if (!title) return undefined;
  // Of a start and an end, the end comes last.
  const text = [
    title,
    person && `Phụ trách: ${person}`,
    dates.length > 0 && `Hạn: ${dates.at(-1)}`,
  ];
  const description = texts.filter((cell) => cell !== title).join("\n");
  return { text: text.filter(Boolean).join(". "), ...(description && { description }) };
}
