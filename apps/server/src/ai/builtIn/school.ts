import { counted } from "@nhip/shared/assistants/replyStyles";
import { eachDay } from "@nhip/shared/days";
import { lessonsOn } from "@nhip/shared/family/lessons";
import { type Run, runsOf } from "@nhip/shared/family/runs";
import type { Inquiry } from "../inquiry";
import { type Members, takeMembers } from "./members";
import { type Period, period, takeComingPeriod } from "./periods";
import type { Question } from "./question";
import { countdown, dayText, refTo, scope, type Topic } from "./wording";

interface Stays {
  within: Period;
  runs: Run[];
  members: Members;
  /** What narrowed them, for the headline. */
  narrowed: string;
  /** The run's date and a space, where several days were asked about. */
  dateOf(run: Run): string;
}

/** Whose classes, and when: a week at most, and today unless the question says otherwise. */
function takeStays(question: Question, inquiry: Inquiry, onlyExtra: boolean): Stays | undefined {
  const { records, today, locale } = inquiry;
  const asked = takeComingPeriod(question, today);
  const members = takeMembers(question, inquiry);
  // Alone, "mai" is tomorrow only if it was not a child's name.
  const within = asked ?? period(question.take("mai") ? "tomorrow" : "today", today);
  const days = eachDay(within.from, within.to);
  if (days.length > 7) return undefined;
  const classes = (records.classes ?? []).filter(
    (session) => members.includes(session) && (!onlyExtra || session.kind === "extra"),
  );
  return {
    within,
    members,
    runs: days.flatMap((day) =>
      runsOf(lessonsOn({ members: records.members ?? [], classes }, day)),
    ),
    narrowed: scope(...members.named, onlyExtra && { en: "extra classes", vi: "học thêm" }[locale]),
    dateOf: (run) => (days.length > 1 ? `${dayText(run.lessons[0].date, locale)} ` : ""),
  };
}

const lessons: Topic = (question, inquiry) => {
  const onlyExtra = question.take("học thêm,extra");
  const words = "thời khóa biểu,buổi,tiết,đi học,học,classes,class,lessons,timetable,study,school";
  if (!question.take(words) && !onlyExtra) return;
  const stays = takeStays(question, inquiry, onlyExtra);
  if (!stays) return;
  const { within, runs, members, narrowed, dateOf } = stays;
  const count = runs.flatMap((run) => run.lessons).length;
  const headline = {
    en: `${count ? counted(count, "class", "classes") : "No classes"} ${within.name.en}`,
    vi: `${count ? `Có ${count}` : "Không có"} tiết học trong ${within.name.vi}`,
  };
  return {
    headline: `${headline[inquiry.locale]}${narrowed}.`,
    items: runs.map((run) => {
      const { id, subject, teacher } = run.lessons[0].session;
      const subjects = run.lessons.map(({ session }) => session.subject).join(", ");
      return {
        text: `${dateOf(run)}${run.startTime}–${run.endTime} ${members.prefix(run)}${subjects}`,
        detail: [run.place, run.lessons.length === 1 && teacher],
        ref: refTo("classes", id, "subject", subject),
      };
    }),
  };
};

const finishOf = (run: Run): string => `${run.lessons[0].date} ${run.endTime}`;

const pickups: Topic = (question, inquiry) => {
  const { locale } = inquiry;
  const onlyExtra = question.take("học thêm,extra");
  const words = "đi đón,đón,tan học,tan trường,tan,học xong,collects,collect,picks,pick,finish";
  if (!question.take(words)) return;
  question.take("time,school,classes");
  const stays = takeStays(question, inquiry, onlyExtra);
  if (!stays) return;
  const { within, runs, members, narrowed, dateOf } = stays;
  const headline = runs.length
    ? { en: `Finishing times ${within.name.en}`, vi: `Giờ tan học ${within.name.vi}` }
    : { en: `No classes ${within.name.en}`, vi: `Không có tiết học trong ${within.name.vi}` };
  return {
    headline: `${headline[locale]}${narrowed}.`,
    items: runs
      .filter(({ staysOn }) => !staysOn)
      .toSorted((a, b) => finishOf(a).localeCompare(finishOf(b)))
      .map((run) => {
        const who = run.collector
          ? { en: `${run.collector} collects`, vi: `${run.collector} đón` }
          : { en: "nobody is named to collect", vi: "chưa ghi người đón" };
        return {
          text: `${dateOf(run)}${members.prefix(run)}${run.endTime}, ${who[locale]}`,
          detail: [run.place],
        };
      }),
  };
};

/** Breaks are asked about by name, as in "nghỉ Tết từ ngày nào". */
const breaks: Topic = (question, inquiry) => {
  const { records, today, locale } = inquiry;
  const members = takeMembers(question, inquiry);
  const coming = (records.members ?? [])
    .flatMap(({ id, breaks: own }) => own.map((pause) => ({ ...pause, memberId: id })))
    .filter((pause) => pause.to >= today && members.includes(pause));
  if (!question.take("kỳ nghỉ,nghỉ,breaks,break,holidays,holiday")) return;
  const names = question.takeNames(
    coming.map(({ name }) => name),
    true,
  );
  if (names.length === 0) return;
  question.take("từ,đến,bắt đầu,học,start,end");
  return {
    headline: `${names.join(", ")}${scope(...members.named)}:`,
    items: coming
      .filter(({ name }) => names.includes(name))
      .sort((a, b) => a.from.localeCompare(b.from))
      .map((pause) => ({
        text: `${members.prefix(pause)}${countdown(pause.from, inquiry)} – ${dayText(pause.to, locale)}`,
      })),
  };
};

export const SCHOOL_TOPICS = [pickups, lessons, breaks];
