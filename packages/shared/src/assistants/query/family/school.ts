import { addDays, type Day, eachDay } from "../../../days";
import { isHeld, type Lesson, plannedOn } from "../../../family/lessons";
import { pickupsOf, type Run, runsOf } from "../../../family/runs";
import { type Period, periodFrom } from "../../../reading/periods";
import { counted, type Item } from "../../replyStyles";
import type { Sent } from "../../sentRecords";
import { highest, isIn, matching, Searched, wordsOf } from "../matching";
import { groupBy, sortedBy } from "../measure";
import type { Answer, Query } from "../query";
import { isInPart } from "../when";
import { clock, facts, refTo, sentence, unique, Wording } from "../wording";
import { type FamilyIndex, theirs } from "./familyIndex";

type Session = Sent<"classes">;

/** Lessons are listed by date for this many days; a longer period gets the weekly pattern. */
const MOST_DAYS = 31;

function sessionsOf(query: Query, index: FamilyIndex): Session[] {
  const { about, only } = query;
  const ofKind = theirs(index.classes, query, index).filter(({ item }) =>
    only === "extra" || only === "regular" ? item.kind === only : true,
  );
  return matching(about, ofKind);
}

/** Each day's lessons of the members concerned, those cancelled too. */
function daysOf({ from, to }: Period, query: Query, index: FamilyIndex): Lesson[][] {
  const classes = theirs(index.classes, query, index).map(({ item }) => item);
  const last = addDays(from, MOST_DAYS - 1);
  return eachDay(from, to < last ? to : last).map((day) =>
    plannedOn({ members: index.members, classes }, day),
  );
}

const hours = ({ startTime, endTime }: Pick<Run, "startTime" | "endTime">): string =>
  `${clock(startTime)}–${clock(endTime)}`;
const subjectsOf = ({ lessons }: Run): string =>
  unique(lessons.map(({ session }) => session.subject)).join(", ");
const dayOf = ({ lessons }: Run): Day => lessons[0].date;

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

/** Each class once, with its weekdays. */
function weekly(query: Query, index: FamilyIndex): Answer {
  const words = new Wording(index);
  const { about, who, only, part, measure } = query;
  const current = sessionsOf(query, index).filter(
    (one) =>
      (one.onlyOn ?? one.termEnd ?? index.today) >= index.today &&
      isInPart(part, one.startTime, one.endTime),
  );
  const busiest =
    measure === "most"
      ? highest(groupBy(current, index.nameOf), ([, own]) => own.length).flatMap(([, own]) => own)
      : current;
  const classes = groupBy(
    sortedBy(busiest, (one) => `${index.nameOf(one)} ${one.weekday}${one.startTime}`),
    (one) => `${one.memberId} ${one.subject}`,
  );
  const names = Array.isArray(who) ? who.join(", ") : undefined;
  const [extra, what] = [
    only === "extra" && words.say("extra", "học thêm"),
    about && `“${wordsOf(about)}”`,
  ];
  const count = classes.length;
  return {
    headline: words.headline(
      count,
      [
        names ? `${names} has` : "the timetable has",
        count || "no",
        extra,
        count === 1 ? "class" : "classes",
        what && `matching ${what}`,
        words.period(undefined, part),
        count > 0 && `(${busiest.length} a week)`,
      ],
      [
        names ?? "thời khóa biểu",
        count ? `có ${count} môn` : "không có môn",
        extra,
        !count && "nào",
        what && `khớp với ${what}`,
        words.period(undefined, part),
        count > 0 && `(${busiest.length} buổi mỗi tuần)`,
      ],
    ),
    items: classes.map(([, sessions]): Item => {
      const [first] = sessions as [Session];
      const times = groupBy(sessions, hours).map(
        ([span, same]) =>
          `${same.map((one) => (one.onlyOn ? words.day(one.onlyOn) : words.weekday(one.weekday))).join(", ")} ${span}`,
      );
      const [teachers, places, collectors] = (["teacher", "place", "collector"] as const).map(
        (field) => unique(sessions.map((one) => one[field])).join(", "),
      );
      return {
        text: `${sentence(who?.length !== 1 && `${index.nameOf(first)},`, first.subject)}: ${facts(
          times.join("; "),
          first.alternateFrom && words.say("every other week", "cách tuần"),
          places && `${words.say("at", "tại")} ${places}`,
          teachers && words.say(`with ${teachers}`, `${teachers} dạy`),
          collectors && words.say(`${collectors} collects`, `${collectors} đón`),
        )}`,
        ref: refTo("classes", first.id, "subject", first.subject),
      };
    }),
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

export function answerPickups(query: Query, index: FamilyIndex): Answer {
  const { about, only, part, who, by, measure } = query;
  if (!query.period && (about || by === "day" || only)) return weekly(query, index);
  const words = new Wording(index);
  const period = query.period ?? periodFrom(index.today, "day");
  const wanted = new Set(sessionsOf(query, index));
  const collectors = new Searched([
    ...index.classes.map(({ item }) => item.collector),
    ...index.members.flatMap(({ handovers = [] }) => handovers.map(({ collector }) => collector)),
  ]);
  const adult = about?.filter((term) => isIn(collectors, term)) ?? [];
  const all = daysOf(period, query, index)
    .flatMap((lessons) => pickupsOf(lessons))
    .filter(
      (run) =>
        run.lessons.some(({ session }) => wanted.has(session)) &&
        adult.every((term) => isIn(new Searched([run.collector]), term)),
    )
    .filter(
      ({ startTime, endTime }) =>
        isInPart(part, endTime) || (part !== "morning" && isInPart(part, startTime)),
    );
  const runs = measure === "last" ? all.slice(-1) : all;
  const when = words.period(period, part);
  const whose = sentence(Array.isArray(who) && who.join(", "), about && `(${wordsOf(about)})`);
  return {
    headline: words.headline(
      runs.length,
      [runs.length ? "pick-ups" : "no pick-ups", when, whose && `for ${whose}`],
      [runs.length ? "giờ đón" : "không có lượt đón", whose, when],
    ),
    items: runs.map((run) => ({
      text: facts(
        sentence(
          period.unit !== "day" && `${words.day(dayOf(run))},`,
          index.nameOf(run),
          words.say("finishes", "tan"),
          run.lessons.length === 1 && subjectsOf(run),
          words.say("at", "lúc"),
          clock(run.endTime),
        ),
        run.place && `${words.say("at", "tại")} ${run.place}`,
        run.collector
          ? words.say(`${run.collector} collects`, `${run.collector} đón`)
          : words.say("nobody is named to collect", "chưa ghi người đón"),
      ),
      ref: refTo("classes", run.lessons[0].session.id, "subject", run.lessons[0].session.subject),
    })),
  };
}
