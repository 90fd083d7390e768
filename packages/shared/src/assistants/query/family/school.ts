import { addDays } from "../../../days";
import { isHeld, type Lesson } from "../../../family/lessons";
import { type Run, runsOf } from "../../../family/runs";
import { type Period, periodFrom } from "../../../reading/periods";
import { counted, type Item } from "../../replyStyles";
import { highest, wordsOf } from "../matching";
import { groupBy } from "../measure";
import type { Answer, Query } from "../query";
import { isInPart } from "../when";
import { facts, refTo, sentence, unique, Wording } from "../wording";
import { type FamilyIndex, theirs } from "./familyIndex";
import { daysOf, hours, MOST_DAYS, sessionsOf, subjectsOf, dayOf } from "./sessions";
import { weekly } from "./weekly";

function runLine(run: Run, showsDay: boolean, index: FamilyIndex, words: Wording): Item {
  const [{ session }] = run.lessons;
  const teachers = unique(run.lessons.map((lesson) => lesson.session.teacher));
  return {
    text: `${sentence(showsDay && `${words.day(dayOf(run))},`, index.nameOf(run), hours(run))}: ${facts(
      subjectsOf(run),
      run.place && `${words.say("at", "tại")} ${run.place}`,
      teachers.length === 1 && words.say(`with ${teachers[0]}`, `${teachers[0]} dạy`),
      run.collector && words.say(`${run.collector} collects`, `${run.collector} đón`),
    )}`,
    ref: refTo("classes", session.id, "subject", session.subject),
  };
}

export function runsWithin(period: Period, query: Query, index: FamilyIndex): Run[] {
  const wanted = new Set(sessionsOf(query, index));
  const fits = (lesson: Lesson): boolean =>
    isHeld(lesson) &&
    wanted.has(lesson.session) &&
    isInPart(query.part, lesson.startTime, lesson.endTime);
  return daysOf(period, query, index).flatMap((lessons) => runsOf(lessons.filter(fits)));
}

export const runLines = (runs: Run[], period: Period, index: FamilyIndex): Item[] =>
  runs.map((run) => runLine(run, period.unit !== "day", index, new Wording(index)));

/** Why a day has none of the classes that it usually has. */
function absences(period: Period, query: Query, index: FamilyIndex, words: Wording): Item[] {
  const wanted = new Set(sessionsOf(query, index));
  const changed = daysOf(period, query, index)
    .flat()
    .filter((lesson) => !isHeld(lesson) && wanted.has(lesson.session));
  const pauses = theirs(index.breaks, query, index)
    .map(({ item }) => item)
    .filter(({ from, to }) => from <= period.to && to >= period.from);
  return [
    ...changed.map(({ session, date }): Item => {
      const moved = session.changes.find((change) => change.date === date)?.movedTo;
      const change = moved
        ? `${words.say("moved to", "dời sang")} ${hours(moved)} ${words.day(moved.date)}`
        : words.say("cancelled", "được nghỉ");
      return {
        text: `${index.nameOf(session)}: ${session.subject} ${words.day(date)} ${change}`,
        ref: refTo("classes", session.id, "subject", session.subject),
      };
    }),
    ...pauses.map((pause) => ({
      text: `${index.nameOf(pause)}: ${pause.name}, ${words.date(pause.from)}–${words.date(pause.to)}`,
    })),
  ];
}

/** "Tối nay An học IELTS, Huy học Toán." */
function classesIn(period: Period, query: Query, index: FamilyIndex): Answer {
  const words = new Wording(index);
  const { who, only, about, part, measure } = query;
  const runs = runsWithin(period, query, index);
  const when = words.period(period, part);
  const missing =
    only === "off" || about || runs.length === 0 ? absences(period, query, index, words) : [];
  if (only === "off" && missing.length > 0)
    return {
      headline: words.headline(1, ["changes", when], [when, "có nghỉ hoặc đổi lịch"]),
      items: missing,
    };
  const extra = only === "extra" && words.say("extra", "thêm");
  if (runs.length === 0) {
    const names = Array.isArray(who) ? who.join(", ") : undefined;
    const what = about && `“${wordsOf(about)}”`;
    return {
      headline: words.headline(
        0,
        [names ? `${names} has no` : "there are no", extra, what, "classes", when],
        [when, names ?? "các con", "không có lịch học", extra, what],
      ),
      items: missing,
    };
  }
  const byMember = groupBy(runs, index.nameOf);
  const shown = measure === "most" ? highest(byMember, ([, own]) => own.length) : byMember;
  const clauses = shown.map(([name, own]) => {
    const subjects = unique(
      own.flatMap(({ lessons }) => lessons.map(({ session }) => session.subject)),
    );
    const count = words.say(counted(own.length, "session"), `${own.length} buổi`);
    const what =
      subjects.length > 6
        ? count
        : subjects.join(", ") + (period.unit !== "day" || measure === "count" ? ` (${count})` : "");
    return words.say(`${name} has ${what}`, `${name} học ${what}`);
  });
  const stillOn = only === "off" && words.say("nothing is cancelled:", "vẫn học như thường:");
  return {
    headline: `${sentence(words.say(`${when},`, when ?? ""), stillOn, clauses.join("; "))}.`,
    items: [
      ...missing,
      ...runLines(
        shown.flatMap(([, own]) => own).sort((a, b) => runs.indexOf(a) - runs.indexOf(b)),
        period,
        index,
      ),
    ],
  };
}

export function answerClasses(query: Query, index: FamilyIndex): Answer {
  const { period, measure, only, tense } = query;
  const coming: Period = {
    from: index.today,
    to: addDays(index.today, MOST_DAYS - 1),
    unit: "days",
  };
  if (period)
    return period.unit === "year" || period.unit === "quarter"
      ? weekly(query, index)
      : classesIn(period, query, index);
  if (only === "off") {
    const words = new Wording(index);
    const items = absences(coming, query, index, words);
    return {
      headline: words.headline(
        items.length,
        [items.length ? "changes" : "nothing is cancelled or moved", words.period(coming)],
        [
          words.period(coming),
          items.length ? "có nghỉ hoặc đổi lịch" : "không có buổi nào nghỉ hay đổi lịch",
        ],
      ),
      items,
    };
  }
  const [next] = measure === "next" || tense === "coming" ? runsWithin(coming, query, index) : [];
  return next ? classesIn(periodFrom(dayOf(next), "day"), query, index) : weekly(query, index);
}
