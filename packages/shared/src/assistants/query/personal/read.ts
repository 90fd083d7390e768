import { findPeople } from "../../../finder/findPeople";
import { findAmounts } from "../../../reading/amounts";
import { namesAt } from "../../../reading/namesInText";
import { NUMBER, readNumber } from "../../../reading/numbers";
import { phrase } from "../../../reading/phrases";
import {
  highest,
  markAll,
  matching,
  protectGlossary,
  runsIn,
  settle,
  syllables,
  type Term,
  termsHeld,
  termsOf,
} from "../matching";
import { firstOf, measureOf } from "../measure";
import type { Query, Reading } from "../query";
import type { Question } from "../question";
import { takeWhen } from "../when";
import { takeWho } from "../who";
import { PERSONAL_WORDS, type PersonalCue } from "./cues";
import type { PersonalIndex } from "./personalIndex";

const PLACE_KINDS = ["lodging", "restaurant", "gift"] as const;
const TOP = phrase(`(?:${NUMBER})(?= (?:khoản|món|mục|biggest|largest))|(?<=top )(?:${NUMBER})`);
type Source = "money" | "places" | "people";

/** How strongly the cues alone speak for each kind of record. */
function leanings(
  cues: ReadonlySet<PersonalCue>,
  hasPeriod: boolean,
  namesPerson: boolean,
): Record<Source, number> {
  const any = (...names: PersonalCue[]): number => Number(names.some((name) => cues.has(name)));
  return {
    money:
      2.5 * any("spending", "income", "balance", "howMuch") +
      1.5 * any("money", "entries", "category") +
      any("pays") * (1 + any("count") - any("where") * 0.5) +
      0.5 * Number(hasPeriod) +
      0.4 * any("count"),
    places: 1.6 * any(...PLACE_KINDS) + 1.2 * any("places") + 0.6 * any("where", "saved"),
    people:
      1.8 * any("contact") +
      1.8 * any("people") +
      0.9 * any("who") +
      0.7 * any("facts") +
      1.3 * Number(namesPerson),
  };
}

function moneyQuery(
  cues: ReadonlySet<PersonalCue>,
  about: Term[] | undefined,
  index: PersonalIndex,
): Query {
  const kinds = new Set(about ? matching(about, index.money).map(({ kind }) => kind) : []);
  const isIncome = kinds.size === 1 ? kinds.has("income") : cues.has("income");
  const isBoth =
    cues.has("balance") ||
    (cues.has("saved") && !about) ||
    (cues.has("income") && cues.has("spending") && !about);
  const isSaid = firstOf(cues, ["spending", "income"]) || kinds.size === 1;
  return {
    subject: isBoth && !about ? "balance" : !isSaid ? undefined : isIncome ? "income" : "spending",
    by:
      firstOf(cues, ["month", "day", "category"]) ??
      (cues.has("when") && cues.has("most") ? "day" : cues.has("entries") ? "entry" : undefined),
  };
}

export function readPersonal(
  question: Question,
  index: PersonalIndex,
  earlier?: Query["subject"],
): Reading {
  const { titles, today } = index;
  const persons = index.records.persons ?? [];
  const [amount] = findAmounts(question.text);
  if (amount) question.mark(amount, "time");
  const when = takeWhen(question, today, "past");
  const top = TOP.exec(question.text);
  if (top) question.mark({ start: top.index, end: top.index + top[0].length }, "time");
  const runs = runsIn(question, titles, PERSONAL_WORDS);
  const isPerson = (run: (typeof runs)[number]): boolean =>
    namesAt(question.text, run[0]!.start, persons).some(({ end }) => end >= run.at(-1)!.end);
  markAll(runs.filter((run) => run.length > 1 && !isPerson(run)).flat(), "title");
  const free = question.words.filter(({ role }) => !role);
  const who = takeWho(question, persons, PERSONAL_WORDS, today);
  const nameWords = free.filter(({ role }) => role === "name");
  protectGlossary(question, PERSONAL_WORDS);
  const cueWords = question.scan(PERSONAL_WORDS);
  const cues = question.takeCues(PERSONAL_WORDS);
  const leaning = leanings(cues, !!when.period, !!who);
  if (earlier)
    leaning[
      earlier === "places" ? earlier : /^(?:people|contact)/.test(earlier) ? "people" : "money"
    ] += 0.5;

  // A name or a kind of place is one more word to look for in the ledger: "mừng cưới Tuấn", "quà".
  const placeWords = cueWords
    .filter(({ cues: own }) => own.some((cue) => (PLACE_KINDS as readonly string[]).includes(cue)))
    .flatMap(({ words }) => words);
  const plain = termsOf(question);
  const inLedger = [
    ...nameWords.filter(({ folded }) => !/^(?:anh|chi|em|co|chu|bac|ban)$/.test(folded)),
    ...placeWords.filter(({ folded }) => !/^(?:mua|di|o|gi|dau)$/.test(folded)),
  ];
  markAll(inLedger, undefined);
  const terms = { money: termsOf(question), places: plain, people: plain };
  markAll(inLedger, "cue");
  const sources = (["money", "places", "people"] as const).map((source) => ({
    source,
    held: termsHeld(terms[source], index[source]),
  }));
  const share = (source: Source, held: Term[]): number =>
    syllables(held) / Math.max(1, syllables(terms[source]));
  const [best] = highest(
    sources,
    ({ source, held }) => leaning[source] + (syllables(held) > 2 ? 2 : 1.4) * share(source, held),
  );
  const { source, held } = best!;
  const measured = measureOf(cues);
  if (leaning[source] + held.length < (earlier ? 1.4 : 0.9)) {
    // A trade or a trouble is the finder's to know.
    const isForFinder =
      plain.length > 0 &&
      (!earlier || !cues.has("follows")) &&
      findPeople({ people: persons, questions: [question.text], today }).matches.length > 0;
    if (isForFinder)
      return { query: { subject: "people", words: question.text }, unknown: [], cues };
    const measure = cues.has("compare") ? "compare" : measured.measure;
    return { query: { ...measured, ...when, measure, part: undefined }, unknown: plain, cues };
  }

  const settled = settle(terms[source], held);
  // In the ledger even a verb may be all that names an expense.
  const { about } = settled;
  const unknown = source === "money" && !about ? terms.money : settled.unknown;
  const isLeftOut = cues.has("excludes") && source === "money" && !!about;
  if (source === "places")
    return { query: { subject: "places", only: firstOf(cues, PLACE_KINDS), about }, unknown, cues };
  if (source === "people") {
    const isContact = cues.has("contact") || cues.has("oldest");
    const isNeglect =
      isContact &&
      (cues.has("neglected") ||
        cues.has("oldest") ||
        !(when.period || measured.tense === "past" || measured.measure === "last"));
    const isPlain = !who && plain.length === 0 && !cues.has("refers") && !cues.has("people");
    const subject =
      isPlain &&
      isContact &&
      !(
        isNeglect &&
        when.period &&
        when.period.from < today &&
        /ch[ưu]a|kh[ôo]ng|not/i.test(question.text)
      )
        ? isNeglect
          ? "contactsDue"
          : "contacted"
        : "people";
    // The finder has words of its own, so none is unknown here.
    return {
      query: {
        ...measured,
        subject,
        who,
        about: unknown.length === 0 && !who ? about : undefined,
        period: when.period,
        words: who || cues.has("refers") ? undefined : question.text,
      },
      unknown: [],
      cues,
    };
  }
  const isCompared =
    !!when.versus ||
    (cues.has("compare") && !amount && !(cues.has("income") && cues.has("spending")));
  const money = moneyQuery(cues, about, index);
  return {
    query: {
      ...measured,
      ...money,
      subject:
        money.subject ??
        (cues.has("follows") || question.words.length < 4 ? undefined : "spending"),
      measure: isCompared ? "compare" : measured.measure === "next" ? "last" : measured.measure,
      except: isLeftOut ? about : undefined,
      limit: top ? readNumber(top[0]) : undefined,
      about: isLeftOut ? undefined : about,
      period: when.period,
      tense: cues.has("ever") ? "ever" : measured.tense,
      versus: when.versus,
      above: cues.has("below") ? undefined : amount?.amount,
      below:
        cues.has("below") || !(cues.has("above") || cues.has("compare"))
          ? amount?.amount
          : undefined,
    },
    unknown,
    cues,
  };
}
