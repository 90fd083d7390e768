import { addDays, daysBetween } from "../../../days";
import { type Period, periodFrom } from "../../../reading/periods";
import { counted } from "../../replyStyles";
import { sortedBy } from "../measure";
import type { Answer, Query } from "../query";
import { facts, Wording } from "../wording";
import {
  answerBreaks,
  answerDated,
  datedAppointments,
  datedEvents,
  datedExams,
  inTime,
} from "./dates";
import type { FamilyIndex } from "./familyIndex";
import { answerPickups } from "./pickups";
import { answerClasses, runLines, runsWithin } from "./school";

/** Everything in a period. The timetable is left out of a long one, where it would hide the rest. */
function answerDay(query: Query, index: FamilyIndex): Answer {
  const words = new Wording(index);
  const { today } = index;
  const { who, part, tense } = query;
  const soon: Period = { from: today, to: addDays(today, 14), unit: "days" };
  const period =
    query.period ??
    (tense === "coming" ? soon : periodFrom(today, query.by === "day" ? "week" : "day"));
  const within = { ...query, period, measure: undefined };
  const dated = inTime(
    [datedExams, datedAppointments, datedEvents].flatMap((each) => each(within, index)),
    within,
    today,
  );
  const length = daysBetween(period.from, period.to);
  const runs =
    length < 7
      ? runsWithin(
          period,
          length > 2 && !Array.isArray(who) ? { ...within, only: "extra" } : within,
          index,
        )
      : [];
  const items = [...sortedBy(dated, ({ day }) => day), ...runLines(runs, period, index)];
  const [when, names] = [
    words.period(period, part),
    Array.isArray(who) ? who.join(", ") : undefined,
  ];
  return {
    headline: words.headline(
      items.length,
      [
        items.length ? "on the calendar" : "nothing is on the calendar",
        names && `for ${names}`,
        when,
      ],
      [when, names ?? "nhà mình", items.length ? "có" : "không có lịch gì"],
    ),
    items,
  };
}

export function answerFamily(query: Query, index: FamilyIndex): Answer | undefined {
  const { subject, period, who, tense, part } = query;
  if (subject === "classes") return answerClasses(query, index);
  if (subject === "pickups") return answerPickups(query, index);
  if (subject === "breaks") {
    const breaks = answerBreaks(query, index);
    // "Tuần sau có được nghỉ buổi nào không?" may mean a single lesson.
    if (query.about || query.measure) return breaks;
    const lessons = answerClasses({ ...query, only: "off" }, index);
    if (breaks.items.length === 0) return period || lessons.items.length > 0 ? lessons : breaks;
    return period
      ? breaks
      : { ...breaks, items: [...lessons.items.filter(({ ref }) => ref), ...breaks.items] };
  }
  if (subject === "exams" || subject === "events" || subject === "appointments")
    return answerDated(subject, query, index);
  if (subject === "members") {
    const { members } = index;
    return {
      headline: new Wording(index).headline(
        members.length,
        [counted(members.length, "member")],
        [`nhà mình có ${members.length} thành viên`],
      ),
      items: members.map(({ name, relation }) => ({ text: facts(name, relation) })),
    };
  }
  return subject || period || who || part || tense === "coming"
    ? answerDay(query, index)
    : undefined;
}
