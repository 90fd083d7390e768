import type { Day } from "../../days";
import { findDates } from "../../reading/dates";
import type { Named } from "../../reading/names";
import { namesAt } from "../../reading/namesInText";
import { findPeriods } from "../../reading/periods";
import { phrase } from "../../reading/phrases";
import type { Question, Vocabulary, Word } from "./question";

const AFTER_A_NAME = /^(?:co|con|dang|da|lam|hoc|thi|tre|xong|phai|duoc|di|may|o|thich)$/;
const SPEAKER = phrase(
  "tôi|tui|tớ|(?!minh)mình|(?<=^mai )(?:anh|chị|em|con|các|có ai|ai|có (?:họp|lịch|hẹn|gì)(?!.* (?:hôm|ngày|khi|lúc) nào)|có đứa|mấy đứa|bọn|tụi|nhà)",
);

/** "Mai" is tomorrow beside another person, and a person beside another day. */
function isTomorrow(word: Word, question: Question, people: readonly Named[], today: Day): boolean {
  const { text } = question;
  if (word.folded !== "mai" || question.isCapitalised(word)) return false;
  if (/(?:s[áa]ng|tr[ưu]a|chi[ềe]u|t[ốo]i) $/i.test(text.slice(0, word.start))) return true;
  if (findDates(text, today).some(({ start, form }) => form !== "mai" && start === word.start))
    return true;
  if (findPeriods(text, today).some(({ form }) => form !== "mai")) return false;
  const namesAnother = question.words.some(
    (other) =>
      other !== word &&
      /^\p{Lu}|^mai$/u.test(other.text) &&
      namesAt(text, other.start, people).length > 0,
  );
  return namesAnother || SPEAKER.test(text) || (word.text === "mai" && /\p{Lu}/u.test(text));
}

/** Takes the names of these people. An everyday word is a name only where it is written as one. */
export function takeWho(
  question: Question,
  people: readonly Named[],
  everyday: Vocabulary<string>,
  today: Day,
): string[] | undefined {
  const { text, words } = question;
  const common = question.scan(everyday);
  const periods = findPeriods(text, today).filter(({ form }) => form !== "mai" && form !== "short");
  const names = words.flatMap((word, index) => {
    const name = namesAt(text, word.start, people).find((each) => question.isFree(each));
    if (!name || isTomorrow(word, question, people, today)) return [];
    const own = question.within(name);
    const given = own.at(-1)!;
    if (periods.some(({ start, end }) => start < given.end && end > given.start)) return [];
    const phrase = common.find((each) => each.words.includes(given));
    const isWrittenAsName =
      question.isCapitalised(given) ||
      (phrase?.words.length === 1 &&
        (name.isMarked ||
          name.words.includes(" ") ||
          (words[index - 1]?.folded === "cua" && given.folded !== "minh")));
    const isOtherSpelling =
      given.accented &&
      name.people.every(
        (person) => !person.name.toLowerCase().normalize("NFC").includes(given.text.toLowerCase()),
      ) &&
      given.accented === given.folded &&
      !/^\p{Lu}/u.test(given.text);
    // A message may begin with "Chi" or "An", but hardly ends at one.
    const opens =
      index === 0 &&
      /^\p{Lu}/u.test(word.text) &&
      phrase?.words.length === 1 &&
      (question.isEnglish ? word.text !== "My" : !!given.accented || words.length <= 3);
    // Without accents, "nam con viec gi" has Nam where a person stands.
    const standsAsName =
      !given.accented &&
      phrase?.words.length === 1 &&
      phrase.cues.every((cue) => cue === "filler") &&
      !question.isEnglish &&
      AFTER_A_NAME.test(words[index + 1]?.folded ?? "");
    if ((phrase && !isWrittenAsName && !opens && !standsAsName) || isOtherSpelling) return [];
    question.mark(name, "name");
    return name.people.map((person) => person.name);
  });
  return names.length > 0 ? [...new Set(names)] : undefined;
}
