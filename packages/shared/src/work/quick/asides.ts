/* The lines of minutes and chats that are no work: titles, attendance, greetings, remarks. */
import { beginning, pattern, phrase } from "../../reading/phrases";
import { beginsWithVerb } from "../../reading/verbs";
import { type Line, ROMAN } from "./lines";
import type { Reading } from "./types";

const FORM_FIELD = pattern(
  "^(?:thời gian(?: họp| bắt đầu| kết thúc)?|địa điểm|chủ trì(?: cuộc họp)?|chủ tọa|thư ký|thành phần(?: \\p{L}+){0,3}|tham dự|tham gia|dự họp|có mặt|vắng(?: mặt)?(?: \\p{L}+){0,2}|người (?:ghi|lập|chủ trì|tham dự|dự)(?: \\p{L}+){0,2}|nơi nhận|số|ngày(?: họp)?|hình thức|chủ đề|mục đích|nội dung(?: \\p{L}+){0,2}|v/v|date|time|venue|location|attendees|present|absent|apologies|chair|subject|re|agenda|minutes by) ?:",
);
const OPENING = beginning(
  "biên bản (?:cuộc |buổi )?(?:họp|giao ban|làm việc)|(?:thông báo )?kết luận|cộng hòa xã hội|độc lập|kính gửi|thân gửi|v/v|tóm tắt|recap|meeting (?:notes|minutes)|minutes of|action items|notes? (?:họp|from)",
);
const AUDIENCE =
  "cả nhà|mọi người|mn|các (?:anh|chị|em|bạn|phòng|bộ phận)(?: chị| em| ban)*|anh chị em|anh chị|anh em|ace|ae|team|all|everyone|cả (?:team|phòng|nhóm|đội)|sếp";
const GREETING = pattern(
  `^(?:@all[ ,:]*)?(?:(?:xin |em |anh |chị )?chào(?! giá| hàng| bán| thầu| mời| đón)|hi|hello|dear|alo|good (?:morning|afternoon)|morning|gửi (?:${AUDIENCE})(?=[,.:!]|$)|(?:${AUDIENCE}) (?:ơi|lưu ý|chú ý|thân mến)(?=\\P{L}*$|.*:$| nhé| nha)|@all(?=\\P{L}*$))(?![\\p{L}\\p{N}])`,
);
const CLOSING = beginning(
  `(?:xin |em |anh |chị |chân thành |ok,? )*(?:cảm ơn|cám ơn)|thanks?|tks|thx|trân trọng|thân ái|thân mến|(?:best )?regards|cheers|chúc (?:${AUDIENCE}|một|ngày|tuần|cuối tuần|buổi)|(?:cuộc|buổi) họp (?:kết thúc|bắt đầu)|họp kết thúc|kết thúc (?:lúc|cuộc họp|họp)|biên bản (?:được|này|đã|kết thúc)|trên đây là|hết\\.?$|(?:vậy|thế) (?:nhé|nha|thôi)|ok(?:e|ay)?(?: nhé| nha| ạ| sếp)*\\P{L}*$|(?:ai )?có (?:gì|vấn đề|vướng|thắc mắc|khó khăn)|(?:nếu|ai) (?:có )?(?:vướng|thắc mắc|chưa rõ)|(?:dạ|vâng|rõ|đã rõ|em nhận|ok)(?: \\p{L}+){0,3}\\P{L}*$|cố lên|đã ký|ký tên|(?:đề nghị |yêu cầu |mong |nhờ )?(?:${AUDIENCE})(?: \\p{L}+){0,4} (?:nghiêm túc|cố gắng|cố lên|đúng hạn|đúng tiến độ|nắm|xác nhận|thả tim|thực hiện\\P{L}*$)`,
);
const MEETING = beginning(
  "(?:(?:nội dung|kết quả|tổng kết|note|chốt|sau|theo|như) )?(?:(?:cuộc |buổi )?họp|giao ban)|(?:hôm nay|sáng nay|chiều nay)(?: mình| ta| chúng ta)? họp|hôm nay,? (?:ngày|vào)|phân công|(?:công |các |một số |mấy |danh sách )?việc|nhiệm vụ|kế hoạch tuần|to-?do",
);
const REMARK = phrase(
  "đã|vừa|đạt|tăng|giảm|vượt|tốt|ổn|biểu dương|khen|nhận xét|đánh giá chung|tình hình|nghỉ phép|nghỉ ốm|was|were",
);

const NOTE = pattern("^(?:(?:lưu ý|ghi chú|chú ý|note|p/?s) ?:|(?:thống nhất|nhất trí|đồng ý) )");
const REPORTED = pattern("^(?:\\S+ ){1,4}(?:đã|vừa|xin nghỉ|nghỉ (?:phép|ốm)) ");
const LIST_OF_PEOPLE = pattern(
  "^(?:nơi nhận|thành phần|tham dự|có mặt|vắng|kính gửi|attendees|present)[^:]*:$",
);
export const DEADLINE_WORD = phrase("trước|hạn|xong|deadline|due|by");

/** The lines below it are people, not work. */
export const listsPeople = (text: string): boolean => LIST_OF_PEOPLE.test(text);

const isShouted = (text: string): boolean => text === text.toUpperCase() && /\p{Lu}{2}/u.test(text);

/** Such a line gives nothing to the lines below it either. */
export function isFormality(text: string): boolean {
  return [FORM_FIELD, OPENING, GREETING, CLOSING].some((words) => words.test(text));
}

/** "Họp giao ban sáng nay:" holds the meeting's day, not a deadline. */
export function namesMeeting(text: string): boolean {
  return MEETING.test(text) && pattern("họp|giao ban").test(text);
}

/** What a greeting says before the work on the same line. */
export const SALUTATION = pattern(
  `^(?:@all|(?:chào|hi|dear) (?:${AUDIENCE})|(?:${AUDIENCE}) ơi)[ ,.:!]+(?=\\S)`,
);

/** A title or a remark, told from a task by the lines around it. */
export function isAside(line: Line, { task, doubts }: Reading, lines: readonly Line[]): boolean {
  const { text, level } = line;
  const next = lines[lines.indexOf(line) + 1];
  if (task.assigneeId) return false;
  if (doubts.some(({ reason }) => reason !== "maybeDate")) return REPORTED.test(text) && !task.due;
  if (level.startsWith(ROMAN) && next && next.level !== level) return true;
  if (
    isShouted(text) &&
    !lines.every((other) => isShouted(other.text)) &&
    text.includes(" ") &&
    (!level || next?.level !== level)
  )
    return true;
  const opensList =
    !!next?.level &&
    next.level !== level &&
    !lines
      .slice(0, lines.indexOf(line))
      .some((other) => other.level === next.level && !level && !line.followsGap);
  const isAhead = !!task.time && !opensList;
  if (
    line === lines[0] &&
    MEETING.test(text) &&
    !isAhead &&
    (opensList || /giao ban|^(?!h.p)/i.test(text))
  )
    return true;
  if (NOTE.test(text) && !task.due) return true;
  if (task.due && DEADLINE_WORD.test(text)) return false;
  if (beginsWithVerb(task.title))
    return !task.due && opensList && !!level && text.split(" ").length <= 3;
  const isOutsideList = !level && lines.some((other) => other.level);
  return (
    opensList ||
    isOutsideList ||
    (REMARK.test(text) && lines.some((other) => isFormality(other.text)))
  );
}
