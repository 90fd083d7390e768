/* Which of a line's dates is its deadline. Others say what the work is about, or are no dates. */
import { type Day, daysBetween } from "../../days";
import { PART_OF_DAY } from "../../reading/calendarWords";
import { dueDayOf, findSinglePeriods, type FoundPeriod } from "../../reading/periods";
import {
  beginning,
  ending,
  only,
  overlap,
  pattern,
  phrase,
  type Span,
} from "../../reading/phrases";
import { clockTime, findTimes, type FoundTime, partOfDay } from "../../reading/times";

/** The span includes the words that introduce the date, and its time. */
export interface Deadline extends Span {
  day: Day;
  /** A marked deadline beats a likely one. A doubtful one is only offered. */
  strength: "marked" | "likely" | "doubtful";
  /** `HH:mm`, where it is clear. */
  time?: string;
  /** The time as written, for a title that keeps it. */
  timeWords?: string;
  /** "Từ 10/1 đến 15/1" and "thứ 6 hàng tuần" stay in the title. */
  staysInTitle: boolean;
}

/** A word that introduces a date, unless it ends a compound such as "gia hạn" or "ăn tối". */
const unlessAfter = (words: string, word: string): string => `(?<!(?:^| )(?:${words}) )(?:${word})`;
const MARKERS = [
  unlessAfter(
    "(?<!bao |danh )gia|hết|quá|đáo|giới|kỳ|đến|tới",
    "(?:thời )?hạn(?: chót| cuối| nộp| hoàn thành| xử lý)?",
  ),
  unlessAfter("tuần|tháng|quý|năm|phía|mặt|cổng|cửa|sân", "trước"),
  "(?:chậm|muộn|trễ) nhất|thời gian (?:hoàn thành|thực hiện)|ngày hoàn thành|deadline|dl|due(?: date)?|by|before|no later than|eod",
].join("|");
const FINISH = unlessAfter("cho|làm|chưa|đã", "(?:phải |cần )?(?:xong|hoàn thành|hoàn tất)");
const LINKS = [
  unlessAfter(
    "ăn|bữa|cơm|tiệc|ca|đối|hộ|máy|chiếu|ánh|qua|trình",
    `(?:buổi |đầu giờ |cuối giờ )?(?:${PART_OF_DAY})`,
  ),
  unlessAfter("đầu|bên|ra|mua|nhập", "(?:nội |ngay )?(?:vào|trong)"),
  "(?<=^|, )(?:từ (?:nay|giờ) )?(?:đến|tới)|từ (?:nay|giờ) (?:đến|tới)|là|hết|lúc|khoảng|(?:cuối |đầu )?ngày|hôm|on|at|this|end of day",
].join("|");
const LEAD_IN = ending(`(?:(?:${MARKERS}|${FINISH}|${LINKS})(?: ?: ?| )){1,6}`);
const MARKED = phrase(`${MARKERS}|xong|hoàn thành|hoàn tất`);
const LINKED = phrase(`vào|trong|lúc|on|${PART_OF_DAY}`);
const CLOSING = pattern(
  "^ (?:(?:là |phải |cần )?(?:xong|hoàn thành)|phải có|(?:phải )?nộp|là hạn(?: chót| cuối)?|morning|afternoon|evening)(?= ?(?:$|[,.;)!]|nhé|nha))",
);
const BEFORE_DATE = only(`,? ?(?:(?:${PART_OF_DAY}|ngày|vào|hôm|on) )*`);
const AFTER_DATE = only(`,? (?:(?:trước|vào|lúc|khoảng|at|by|before|${PART_OF_DAY}) )*`);
/** After these, a time is one end of a span, or a length of time. */
const NOT_A_MOMENT = ending(
  "(?:từ|mỗi|thêm|trong|from|for) |\\d\\S*(?: giờ)? ?(?:-|–|đến|tới|to) ?",
);

export const COURTESY =
  "(?:nhé|nhá|nha|nhen|nghen|nhe|ạ|(?:giúp|giùm|dùm|hộ) (?:anh|chị|em|mình|tôi|a|c|e)|please|pls|thanks|tks)(?: (?:anh|chị|em|mọi người|cả nhà|mn))?";
const AT_END = pattern(
  `^(?: (?:${COURTESY}|luôn|đi|đó|đấy))* ?(?:$|[,;.!?:)\\]|(@→–—-]|để |cho kịp|\\p{Extended_Pictographic})`,
);
const AT_START = pattern("(?:^|[,;.:(\\[|/–—→>-]|(?:^| )(?:còn|riêng|rồi|thì|ơi|nhớ)) *$");

/** After these, figures are an address or a size, and any date is a habit or a beginning. */
const NO_DATE = ending(
  "(?:mỗi|các|(?<!chứng )từ|kể từ|sau|last|every|each|from|since|of|black|đường|phố|quảng trường|công viên)(?: ngày)? ",
);
const NO_FIGURES = ending(
  "(?:(?<!doanh )số|số nhà|hẻm|ngõ|ngách|kiệt|lần|đợt|tỷ lệ|tỉ lệ|phi|ren|cỡ|size|khổ|loại|ống(?: \\p{L}+){0,2}|van|cút|thép|ốc|vít|bu lông|trang|lớp|tổ|lô|căn|phòng|ca|lễ|dịp|quà|hoa) ",
);
const FRACTION = /^(?:1\/[2-58]|2\/[35]|3\/[48]|5\/8|24\/7)$/;
const MEASURING = phrase(
  "mua|đặt|thay|lắp|cắt|khoan|giảm|tăng|ứng|cọc|còn|bằng|chia|được|lấy|nhập",
);
const HOLIDAY = /^(?:ngày )?(?:14\/0?2|0?8\/0?3|30\/0?4|0?1\/0?[56]|0?2\/0?9|20\/1[01])$/i;
const ORDINAL = ending("(?:^việc|lần|đợt|vòng|tầng|bên|kỳ|hạng|năm|ngày|tuần|thế hệ|xếp|đứng) ");
const MAY_BE_COUNTED = ending(
  "(?:showroom|chi nhánh|cửa hàng|cơ sở|nhà máy|xưởng|kho|máy|xe|lô|lô hàng|mẫu|(?<!biên )bản|bản thảo|phương án|dây chuyền|ca|container|con|chuyến|quán|điểm bán|phiên bản|giai đoạn|văn phòng|nhà cung cấp|người) ",
);
/** Without accents, "thu 2" and "thu tu" end other words too. */
const OTHER_THU = ending("(?:doanh|nghiệm|trung|mùa|phải|xếp|số|theo|minh) ");
const UNIT = beginning(
  " (?:triệu|tỷ|nghìn|ngàn|trăm|tr|cái|bộ|thùng|đơn|khoản|khách|tháng|giá trị|số|inch|kg|tấn)",
);
/** The date of a paper or an occasion is not the day by which to deal with it. */
const OF_A_THING = ending(
  "(?:của|cho|về|sang|đến|tới|hết hạn|đáo hạn|đến hạn|(?:cuộc|buổi|lịch) họp(?: \\p{L}+){0,2}|(?:cho|của|về) (?:buổi|cuộc|lễ|đợt|tiệc|sự kiện|chuyến|ca|đoàn|hội|kỳ)(?: \\p{L}+){0,4}|(?:hóa đơn|công văn|quyết định|phiếu \\p{L}+|biên bản(?: họp)?|số \\S*\\d\\S*|ký|đề)(?= ngày $))(?: ngày)? ",
);
const PAPER = ending(
  "(?:hóa đơn|công văn|quyết định|phiếu \\p{L}+|biên bản|số \\S*\\d\\S*|ký|đề) ",
);
const NOT_TOMORROW = ending(
  "(?:hoa|cây|chậu|cành|gốc|khuyến|ô|sao|ban|xuân|hoàng|bạch|tương|ngày|anh|chị|em|cô|bà|bạn|c|cho|với|của|gọi|hỏi|gặp|nhắc|tới|đến|báo|mua) |@",
);
const RANGE_START = pattern("(?:từ|from) .{3,22} (?:đến|tới|to|-)(?: hết)? (?:ngày )?$");
const REPEATED = beginning(" (?:hàng|hằng|mỗi) (?:tuần|tháng)");

interface DateContext {
  words: string;
  /** What stands before the date itself, and before its lead-in. */
  before: string;
  head: string;
  lead: string;
  rest: string;
  isMarked: boolean;
  hasTime: boolean;
}

function ofLongerPeriod(
  { unit, part }: FoundPeriod,
  { words, head, lead, rest, isMarked }: DateContext,
): Deadline["strength"] | undefined {
  const isNamed = /\d|th.ng (?:m.t|hai|ba)/i.test(words) && unit !== "days";
  if (isMarked) return isNamed && !part && /tr..c $/i.test(lead) ? "doubtful" : "marked";
  if (unit === "year" || (unit === "quarter" && !AT_START.test(head) && !/trong $/i.test(lead)))
    return undefined;
  const isWithin = /^(?:trong|n.i trong|within|in) /i.test(lead + words);
  if (OF_A_THING.test(head)) return undefined;
  if (isWithin || (AT_START.test(head) && (part || !isNamed))) return "likely";
  if (!AT_END.test(rest) || (isNamed && !part)) return undefined;
  // "Lịch trực tuần sau" may only say what the work is about.
  return part || unit === "weekend" ? "likely" : "doubtful";
}

function isLookalike(
  { form }: FoundPeriod,
  { words, before, rest, isMarked }: DateContext,
): boolean {
  if (form === "figures") return !isMarked && (NO_FIGURES.test(before) || UNIT.test(rest));
  if (form === "mai") {
    const isName =
      words.startsWith("M") &&
      !AT_START.test(before) &&
      !/(?:s.ng|chi.u|t[ốo]i|tr.a) $/i.test(before);
    return (
      isName ||
      NOT_TOMORROW.test(before) ||
      (/^ (?:vàng|táng|mối|\p{Lu}\p{Ll}+ \p{Lu})/u.test(rest) && !words.startsWith("M"))
    );
  }
  if (form !== "weekday") return false;
  return (
    (ORDINAL.test(before) && !/(?:v.o|tr..c|h.n) ng.y $/i.test(before)) ||
    (/^thu/i.test(words) && (OTHER_THU.test(before) || UNIT.test(rest)))
  );
}

function strengthOf(
  found: FoundPeriod,
  context: DateContext,
  today: Day,
): Deadline["strength"] | undefined {
  const { words, before, head, lead, rest, isMarked, hasTime } = context;
  const { form } = found;
  const ahead = daysBetween(today, dueDayOf(found));
  if (NO_DATE.test(before) || isLookalike(found, context)) return undefined;
  if (ahead < 0 && !(form && isMarked))
    return form &&
      /\d{4}/.test(words) &&
      AT_END.test(rest) &&
      !PAPER.test(head) &&
      !/ng[àa]y/i.test(lead + words)
      ? "likely"
      : undefined;
  if (!form) return ofLongerPeriod(found, context);
  if (isMarked) return "marked";
  const [isFirst, isLast] = [AT_START.test(head), AT_END.test(rest)];
  if (RANGE_START.test(before) || (isFirst && isLast && !/\d ?[-–] ?$/.test(before)))
    return "likely";
  if (OF_A_THING.test(head) || (PAPER.test(head) && /^ng.y \d/i.test(lead + words)))
    return "doubtful";
  if (hasTime || LINKED.test(lead)) return "likely";
  if (form === "short")
    return isFirst && /^t\d/i.test(words)
      ? "likely"
      : isLast && /^t\d/i.test(words)
        ? "doubtful"
        : undefined;
  if (form === "mai") return isFirst || isLast ? "likely" : undefined;
  if (form === "figures" && !isFirst && !isLast)
    return FRACTION.test(words) ? undefined : "doubtful";
  if (form === "figures" && FRACTION.test(words) && (MEASURING.test(before) || words === "24/7"))
    return "doubtful";
  if (HOLIDAY.test(words) && head.trim() !== "" && !/[,(] ?$/.test(head)) return "doubtful";
  if (
    form === "weekday" &&
    /(?:2|3|hai|ba)$/i.test(words) &&
    (MAY_BE_COUNTED.test(before) || !(isFirst || isLast))
  )
    return "doubtful";
  return "likely";
}

function timeBeside(found: Span, times: FoundTime[], text: string): FoundTime | undefined {
  return times.find(
    (time) =>
      !NOT_A_MOMENT.test(text.slice(0, time.start)) &&
      (time.end <= found.start
        ? BEFORE_DATE.test(text.slice(time.end, found.start))
        : AFTER_DATE.test(text.slice(found.end, time.start)) &&
          !/^ ?[-–]/.test(text.slice(time.end))),
  );
}

const TODAY = phrase("(?<=(?:trong|cuối|hết) )ngày(?= ?(?:$|[,.;)!]|nhé|nha))|(?<=by )eod");

/** The dates that may be the line's deadline, in its order. */
export function findDeadlines(text: string, today: Day): Deadline[] {
  const periods = findSinglePeriods(text, today, "recent");
  const sameDay = TODAY.exec(text);
  if (sameDay) {
    const span = { start: sameDay.index, end: sameDay.index + sameDay[0].length };
    periods.push({ ...span, from: today, to: today, unit: "day", form: "relative" });
  }
  const times = findTimes(text).filter((time) => !periods.some((found) => overlap(time, found)));
  return periods.flatMap((found): Deadline[] => {
    const time = timeBeside(found, times, text);
    const first = Math.min(found.start, time?.start ?? Infinity);
    const last = Math.max(found.end, time?.end ?? 0);
    const start = LEAD_IN.exec(text.slice(0, first))?.index ?? first;
    const end = last + (CLOSING.exec(text.slice(last))?.[0].length ?? 0);
    const around = `${text.slice(start, found.start)} ${text.slice(found.end, end)}`;
    const context = {
      words: text.slice(found.start, found.end),
      before: text.slice(0, found.start),
      head: text.slice(0, start),
      lead: text.slice(start, found.start),
      rest: text.slice(end),
      isMarked: MARKED.test(around),
      hasTime: time !== undefined,
    };
    const isRepeated = REPEATED.test(text.slice(found.end));
    const strength = isRepeated ? "likely" : strengthOf(found, context, today);
    if (!strength) return [];
    const timeWords =
      time &&
      around
        .replace(/,|(?:ng[àa]y|h[ôo]m|on|v[àa]o) +$/gi, "")
        .replace(/ +/g, " ")
        .trim();
    return [
      {
        start,
        end,
        day: dueDayOf(found),
        strength,
        time: time && clockTime(time, partOfDay(`${around} ${context.words}`)),
        timeWords: timeWords?.replace(pattern(`^(${PART_OF_DAY}) (.*)`), "$2 $1"),
        staysInTitle: isRepeated || (!context.isMarked && RANGE_START.test(context.before)),
      },
    ];
  });
}
