import { counted } from "@nhip/shared/assistants/replyStyles";
import { upcomingEvents } from "@nhip/shared/events/dates";
import { upcomingExams } from "@nhip/shared/family/exams";
import { takeMembers } from "./members";
import { isIn, takeComingPeriod } from "./periods";
import { SCHOOL_TOPICS } from "./school";
import { countdown, refTo, scope, type Topic } from "./wording";

const EVENT_WORDS = {
  birthday: "sinh nhật,birthdays,birthday",
  memorial: "đám giỗ,giỗ,death anniversary,memorials,memorial",
  anniversary: "kỷ niệm,kỉ niệm,anniversaries,anniversary",
  wedding: "đám cưới,weddings,wedding",
  funeral: "đám tang,funerals,funeral",
};
const EVENT_NAMES = {
  birthday: { en: "Birthday", vi: "Sinh nhật" },
  memorial: { en: "Death anniversary", vi: "Giỗ" },
  anniversary: { en: "Anniversary", vi: "Kỷ niệm" },
  wedding: { en: "Wedding", vi: "Đám cưới" },
  funeral: { en: "Funeral", vi: "Đám tang" },
};
const SOONEST = "tiếp theo,gần nhất,bao lâu,soonest,long,until,days,left";

const exams: Topic = (question, inquiry) => {
  const { records, today, locale } = inquiry;
  if (!question.take("kỳ thi,kì thi,bài kiểm tra,kiểm tra,thi,exams,exam,tests,test")) return;
  const within = takeComingPeriod(question, today);
  question.take(SOONEST);
  const members = takeMembers(question, inquiry);
  const subjects = question.takeNames(records.exams?.map(({ subject }) => subject) ?? []);
  const found = upcomingExams(records.exams ?? [], within?.from ?? today).filter(
    (exam) =>
      members.includes(exam) &&
      (!within || isIn(within, exam.date)) &&
      (subjects.length === 0 || subjects.includes(exam.subject)),
  );
  const when = within?.name ?? { en: "coming up", vi: "sắp tới" };
  const headline = {
    en: `${found.length ? counted(found.length, "exam") : "No exams"} ${when.en}`,
    vi: `${found.length ? `Có ${found.length}` : "Không có"} bài thi ${when.vi}`,
  };
  return {
    headline: `${headline[locale]}${scope(...members.named, ...subjects)}.`,
    items: found.map((exam) => ({
      text: `${members.prefix(exam)}${exam.subject}, ${countdown(exam.date, inquiry)}`,
      detail: [exam.time, exam.room],
      ref: refTo("exams", exam.id, "subject", exam.subject),
    })),
  };
};

const events: Topic = (question, inquiry) => {
  const { records, today, locale } = inquiry;
  const kind = question.takeOne(EVENT_WORDS);
  if (!question.take("sự kiện,events,event") && !kind) return;
  const within = takeComingPeriod(question, today);
  question.take(SOONEST);
  const all = records.events ?? [];
  const people = question.takeNames(
    all.map(({ personName }) => personName),
    true,
  );
  const found = upcomingEvents(all, within?.from ?? today).filter(
    ({ event, date }) =>
      (!kind || event.kind === kind) &&
      (!within || isIn(within, date)) &&
      (people.length === 0 || people.includes(event.personName)),
  );
  const when = within?.name ?? { en: "coming up", vi: "sắp tới" };
  const headline = {
    en: `${found.length ? counted(found.length, "event") : "No events"} ${when.en}`,
    vi: `${found.length ? `Có ${found.length}` : "Không có"} sự kiện ${when.vi}`,
  };
  return {
    headline: `${headline[locale]}${scope(kind && EVENT_NAMES[kind][locale], ...people)}.`,
    items: found.map(({ event, date }) => ({
      text: `${EVENT_NAMES[event.kind][locale]}: ${event.personName}, ${countdown(date, inquiry)}`,
      detail: [event.note?.slice(0, 120)],
      ref: refTo("events", event.id, "personName", event.personName),
    })),
  };
};

export const FAMILY_TOPICS = [exams, ...SCHOOL_TOPICS, events];
