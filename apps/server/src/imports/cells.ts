import { type Day, daysBetween } from "@nhip/shared/days";
import { dialable } from "@nhip/shared/dialling";
import { email } from "@nhip/shared/fields";
import { normalizePhone } from "@nhip/shared/phone";
import { findDates, readDate } from "@nhip/shared/reading/dates";
import { dueDayOf, findPeriods } from "@nhip/shared/reading/periods";
import { beginning, only, phrase } from "@nhip/shared/reading/phrases";
import type { TaskStatus } from "@nhip/shared/records/task";
import { dayOfSerial } from "./grids";

/** What people put in a cell that they mean to leave empty. */
export const NOTHING = only(
  "[-–—_.…?/ ]*|n/?a|#n/a|tb[dac]|null|none|không(?: có)?|chưa (?:có|rõ|biết|chốt|xác định|giao|phân công)(?: hạn| người)?",
);

const SLASHED = /^(\d\d?)\/(\d\d?)(?=\/\d\d|$)/;

/** A sheet saved on an American computer has 1/15/2027, and no 15/1/2027. */
export function isMonthFirst(cells: string[]): boolean {
  const pairs = cells.map((cell) => SLASHED.exec(cell)).filter((pair) => pair !== null);
  return pairs.some((pair) => Number(pair[2]) > 12) && pairs.every((pair) => Number(pair[1]) <= 12);
}

export function dayFirst(cell: string): string {
  return cell.replace(SLASHED, "$2/$1");
}

const RANGE =
  /^(?:từ |from )?(?:ngày )?(\d\d?(?:[/.]\d\d?(?:[/.]\d{2,4})?)?) ?(?:[-–—~→]|[-=]>|đến|tới|to) ?(?:hết )?(?:ngày )?(\d\d?[/.]\d\d?(?:[/.]\d{2,4})?)$/i;
const ONGOING = phrase(
  "h[àằ]ng (?:ngày|tuần|tháng|quý)|mỗi|thường xuyên|daily|weekly|monthly|every",
);
const MOVED = phrase("dời|lùi|gia hạn|chuyển sang|đổi");
const OPEN_ENDED = beginning("sau|từ|after|from");

/** The days of a cell: "15/1", "5-10/1", "17h thứ 6 (8/1)", "cuối tháng 2". */
export function readDays(cell: string, today: Day): { start?: Day; due?: Day } {
  if (/^[45]\d{4}(\.\d+)?$/.test(cell)) return { due: dayOfSerial(Number(cell)) };
  const text = cell.replace(/^(\d{4})[-.]?(\d\d)[-.]?(\d\d)(?:[T ].*)?$/, "$1-$2-$3");
  const whole = readDate(text, today, "recent");
  if (whole) return { due: whole };
  const [, from, to] = RANGE.exec(text) ?? [];
  const due = to && readDate(to, today, "recent");
  if (due) {
    const start = readDate(/\D/.test(from!) ? from! : `ngày ${from}`, due, "past");
    return { start, due };
  }
  if (ONGOING.test(text) || text.length > 80) return {};
  const written = findDates(text, today, "recent").filter(({ form }) =>
    ["calendar", "figures"].includes(form),
  );
  const [first, second] = written;
  if (first && !second) return OPEN_ENDED.test(text) ? {} : { due: first.day };
  if (second && (MOVED.test(text) || /[-=]>|→/.test(text))) return { due: written.at(-1)!.day };
  if (first && second && /^ ?([-–—~]|đến|to) ?$/i.test(text.slice(first.end, second.start)))
    return { start: first.day, due: second.day };
  // A date that cannot be, such as 31/2/2027, is not its month.
  if (/\d[/.-]\d\d?[/.-]\d/.test(text)) return {};
  const [period, other] = findPeriods(
    text.replace(/^T?(?=\d\d?\/\d{4}$)/i, "tháng "),
    today,
    "recent",
  );
  return period && !other && !OPEN_ENDED.test(text) ? { due: dueDayOf(period) } : {};
}

/** Birthdays and the like are not deadlines. */
export function isNearDate(cell: string, today: Day): boolean {
  const { due } = readDays(cell, today);
  return due !== undefined && Math.abs(daysBetween(today, due)) < 1500;
}

export const TICK = only("x|v|[✓✔☑✅]\ufe0f?|true|yes|rồi|có");

/** The first that fits decides: "chưa xong" and "đang làm, sắp xong" are not done. */
const STATUSES: [TaskStatus, RegExp][] = [
  [
    "doing",
    phrase(
      "(?:chưa|sắp|gần|cơ bản) (?:xong|hoàn thành|hoàn tất|ht|đạt)|một phần|partly|partial(?:ly)?|incomplete",
    ),
  ],
  [
    "cancelled",
    phrase(
      "hủy|^(?:đã )?bỏ|không (?:làm|thực hiện|triển khai|cần)|^(?:đã )?(?:dừng|ngừng|ngưng)|cancel(?:l?ed)?|dropped|won.?t do|aborted",
    ),
  ],
  ["doing", phrase("(?:chờ|đợi) (?:\\S+ ){0,2}(?:duyệt|nghiệm thu|ký|phản hồi|xác nhận)|review")],
  [
    "todo",
    phrase(
      "^chưa|not (?:yet )?(?:started|done)|not yet|^(?:đang )?(?:chờ|đợi)|hoãn|tạm (?:dừng|ngưng|ngừng)|on hold|postponed",
    ),
  ],
  [
    "doing",
    phrase(
      "đang|(?<!to.)dở|in.?progress|on.?going|doing|wip|processing|working|on track|started|active",
    ),
  ],
  [
    "done",
    phrase(
      "xong|hoàn thành|hoàn tất|^(?:đã )?ht|^đã (?!giao(?: việc)?$|nhận|lên|bắt đầu|phân công)\\S+|^đạt|done|completed?|finished|closed|resolved|^ok|kết thúc",
    ),
  ],
  ["done", TICK],
  [
    "doing",
    phrase(
      "trễ|chậm|quá hạn|đúng tiến độ|vướng|late|overdue|delayed|blocked|^(?:thực hiện|triển khai|tiến hành|đã bắt đầu)",
    ),
  ],
  [
    "todo",
    phrase(
      "mới|cần làm|sẽ|sắp|dự kiến|kế hoạch|chuẩn bị|đã (?:giao|nhận|lên|phân công)|to.?do|new|open|pending|planned|backlog|waiting|^(?:false|no|☐)$",
    ),
  ],
];

/** `full` is what a bare number counts up to in its column: 1 or 100. */
export function readStatus(cell: string, full = 100): TaskStatus | undefined {
  const [, figure, sign] =
    /^(\d{1,3}(?:[.,]\d+)?) ?(%?)$/.exec(cell) ?? /(\d{1,3}) ?(%)/.exec(cell) ?? [];
  const named = STATUSES.find(([, words]) => words.test(cell))?.[0];
  if (!figure || named === "cancelled") return named;
  const share = Number(figure.replace(",", ".")) / (sign ? 100 : full);
  if (share === 0) return named === "doing" ? named : "todo";
  return share >= 1 ? "done" : "doing";
}

const GAP = "[ .\\-–()]*";
const digits = (count: string): string => `(?:${GAP}\\d){${count}}`;
const VIETNAMESE = new RegExp(
  `(?<![\\d+])(?:(?:\\+|00)? ?84${GAP})?0?${GAP}([35789]${digits("8")}|[12]${digits("9")})(?!\\d)`,
  "g",
);

/** The numbers in a cell in E.164, whether or not Excel has eaten their zero. */
export function readPhones(cell: string): string[] {
  const text = cell
    .replace(/^[oO](?=\d)/, "0")
    .replace(/[.,]0+$(?<=^\d{9,}[.,]0+)/, "")
    .replace(/,(?=\d{3}\b)/g, "");
  if (/\dE\+?\d/i.test(text)) return [];
  if (/^\W*\+(?! ?84)/.test(text)) return [normalizePhone(dialable(text)) ?? []].flat();
  return [...text.matchAll(VIETNAMESE)]
    .map(([, national]) => normalizePhone(dialable(`0${national!.replace(/\D/g, "")}`)))
    .filter((phone): phone is string => phone !== undefined && !phone.startsWith("+841"));
}

export function isMobile(phone: string): boolean {
  return !phone.startsWith("+842");
}

export function readEmail(cell: string): string | undefined {
  const address = /[^\s<>(),;:/"']+@[^\s<>(),;:/"']*[^\s<>(),;:/"'.]/.exec(
    cell.slice(0, 300).replace(/ ?@ ?/, "@"),
  );
  return email.safeParse(address?.[0]).data;
}
