import { fold, foldedWords } from "../text";
import { DEPARTMENT, HONORIFIC, isAbout, type Named, peopleNamed } from "./names";
import { isAccented, pattern, phrase, type Span } from "./phrases";

export interface FoundName<Person> extends Span {
  /** Everyone whom it fits. */
  people: Person[];
  /** The name alone, without its `@`, honorific or department. */
  words: string;
  /** An `@` or an honorific says that this is a name and no ordinary word. */
  isMarked: boolean;
}

const TITLE = pattern(`^${HONORIFIC}(?:\\. ?| )(?=[\\p{L}@])`);
const WORDS = /^\p{L}[\p{L}\p{N}]*(?:(?:[ ._]|(?<=(?:^| )\p{L})\. )\p{L}+){0,5}/u;
const HINT = pattern(
  `^ (?:\\((?:phòng |bên )?(${DEPARTMENT})\\)|(?:phòng |bên |tổ |p\\. ?)?(${DEPARTMENT})(?![\\p{L}\\p{N}]))`,
);

/** Ordinary words that begin with a common given name. */
const COMPOUND = phrase(
  [
    "thu (?:hồi|tiền|nợ|mua|gom|dọn|xếp|thập|chi|ngân|phí|hoạch|nhập|âm|hút|lại|nốt|công nợ|cọc)",
    "minh (?:bạch|họa|chứng)|tư (?:vấn|liệu|cách|nhân)|lan (?:tỏa|can|truyền)|mai (?:vàng|táng|mối)",
    "yến (?:sào|tiệc|mạch)|thắng (?:thầu|lợi)|an (?:toàn|ninh|táng)|thanh (?:toán|lý|tra|khoản)",
    "bảo (?:trì|dưỡng|hành|hiểm|vệ|quản|lãnh|mật|đảm)|hoàn (?:thành|thiện|tất|trả|ứng|công|tiền|thuế)",
    "phương (?:án|tiện|pháp)|chi (?:tiền|trả|phí|nhánh|lương|thưởng|tiết|tiêu|tạm ứng)|tiến (?:hành|độ)",
    "trang (?:trí|bị|phục|web|chủ)|quyết (?:toán|định)|phát (?:hành|triển|lương|quà|động|sinh|tờ)",
    "duy trì|huy động|thông (?:báo|tin|qua|quan|tắc)|khai (?:báo|thuế|trương|thác)|nhân (?:sự|viên|bản)",
    "công (?:nợ|ty|văn|bố|chứng|tác|trình|việc|nhân)|hợp (?:đồng|tác)|bình (?:chọn|xét|chữa|ga)",
    "sơn (?:lại|tường|cửa|sửa|phủ|lót|nước|nhà)|trình (?:ký|duyệt|bày)|tài (?:liệu|chính|xế|khoản|sản|trợ)",
    "hoa (?:hồng|tươi|quả)|hải (?:quan|sản)|kim (?:loại|khí)|trung (?:tâm|thu|chuyển)|thành (?:lập|phần|phẩm)",
    "hạ (?:tầng|giá)|thảo luận|hướng dẫn|khánh thành|nghĩa vụ|quang cảnh|tuyên (?:truyền|dương)|cảnh báo",
    "hiệu (?:chỉnh|quả)|định (?:giá|mức|kỳ)|vận (?:chuyển|hành|động)|đức tính|nhật (?:ký|trình)|ngân (?:hàng|sách)",
    "dung (?:dịch|môi)|toàn (?:bộ|thể|công ty)|lợi nhuận|lương tháng|giang sơn|linh kiện|việt nam|hà nội|quân bình",
  ].join("|"),
  "y",
);

/** Whether the word at `index` begins an ordinary word, as "thu" does in "thu hồi". */
export function beginsCompound(text: string, index: number): boolean {
  COMPOUND.lastIndex = index;
  return COMPOUND.test(text);
}

const nameWords = new WeakMap<readonly Named[], Set<string>>();

function wordsOf(people: readonly Named[]): Set<string> {
  const words = nameWords.get(people) ?? new Set(people.flatMap(({ name }) => foldedWords(name)));
  nameWords.set(people, words);
  return words;
}

/** Each way to read a name that begins at `start`, the longest first. */
export function namesAt<Person extends Named>(
  text: string,
  start: number,
  people: readonly Person[],
): FoundName<Person>[] {
  const sign = text[start] === "@" ? 1 : 0;
  const title = TITLE.exec(text.slice(start + sign))?.[0] ?? "";
  const afterTitle = start + sign + title.length;
  // "Anh" before a word is no name, but among accented words "Chi" is not "chị".
  const isTitle = !sign && (isAccented(title) || /^(?:anh|em) /i.test(title) || !isAccented(text));
  const beginnings = new Set([afterTitle + (text[afterTitle] === "@" ? 1 : 0), start + sign]);
  const found = [...beginnings].flatMap((from) => {
    const run = WORDS.exec(text.slice(from))?.[0] ?? "";
    const first = fold(/^\p{L}*/u.exec(run)?.[0] ?? "");
    if (!sign && first.length > 1 && !wordsOf(people).has(first)) return [];
    return Array.from(run.matchAll(/\. |[ ._]|$/g), ({ index }): FoundName<Person>[] => {
      const words = run.slice(0, index);
      const named = peopleNamed(words, people, { textHasAccents: isAccented(text) });
      if (named.length === 0 || (isTitle && from + index < afterTitle)) return [];
      const [hinted = "", ...hints] = HINT.exec(text.slice(from + index)) ?? [];
      const fitting = hinted ? named.filter((person) => isAbout(hints.join(""), person)) : [];
      // "Lan kế toán" is one person, but "Lan thiết kế tờ rơi" has a verb.
      const isHint =
        fitting.length > 0
          ? named.length > 1 || !/thi.t k|s.n xu|b.o v/i.test(hinted)
          : /^ (?:\(|ph.ng|b.n |\p{Lu}{2}|k. to.n|kinh d)/u.test(hinted);
      const end = from + index + (isHint ? hinted.length : 0);
      return [
        { start, end, words, people: fitting.length > 0 ? fitting : named, isMarked: from > start },
      ];
    }).flat();
  });
  return found
    .filter(({ end }, at) => found.findIndex((other) => other.end === end) === at)
    .sort((a, b) => b.end - a.end);
}

/** Where each word begins, with its `@` unless that is in an email address. */
export function wordStarts(text: string): number[] {
  return Array.from(
    text.matchAll(/(?<![\p{L}\p{N}@/_]|[\p{L}\p{N}]\.(?=\p{Ll}))@?\p{L}/gu),
    ({ index }) => index,
  );
}

/** Each `@name` that fits anyone. "@Minh thu hồi nợ" is Minh, not Minh Thu. */
export function findMentions<Person extends Named>(
  text: string,
  people: readonly Person[],
): FoundName<Person>[] {
  const endsInCompound = ({ words, end }: FoundName<Person>): boolean =>
    / \p{Ll}+$/u.test(words) && beginsCompound(text, text.lastIndexOf(" ", end - 1) + 1);
  return wordStarts(text)
    .filter((start) => text[start] === "@")
    .flatMap((start) => namesAt(text, start, people).find((name) => !endsInCompound(name)) ?? []);
}
