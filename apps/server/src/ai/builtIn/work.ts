import { counted, type Item } from "@nhip/shared/assistants/replyStyles";
import type { Sent } from "@nhip/shared/assistants/sentRecords";
import { addDays, type Day } from "@nhip/shared/days";
import { occurrences } from "@nhip/shared/work/repeats";
import { isEvent, isOpen, isOverdue } from "@nhip/shared/work/rules";
import { dayIn, endOf, startOf, type When } from "@nhip/shared/work/when";
import type { Inquiry } from "../inquiry";
import { isIn, takePeriod } from "./periods";
import type { Question } from "./question";
import { countdown, refTo, scope, timeText, type Topic } from "./wording";

type Task = Sent<"tasks">;

const TASK_WORDS = "công việc,nhiệm vụ,đầu việc,việc,làm,tasks,task,work,agenda,schedule";
const KINDS = {
  meeting: "cuộc họp,họp,meetings,meeting",
  trip: "chuyến,công tác,business,trips,trip",
};
const NOUNS = {
  meeting: { en: "meeting", vi: "cuộc họp" },
  trip: { en: "trip", vi: "chuyến công tác" },
  any: { en: "open item", vi: "việc" },
};
/** Far enough ahead to meet a monthly repeat. */
const LOOK_AHEAD_DAYS = 35;

/** The open tasks, narrowed to the asker, a project or an assignee where the question names one. */
function takeTasks(question: Question, { records, locale }: Inquiry): [Task[], string] {
  const all = (records.tasks ?? []).filter(isOpen);
  const projects = question.takeNames(all.map(({ project }) => project));
  question.take(`cho tôi,giúp tôi,sắp tới${projects.length > 0 ? ",dự án,project" : ""}`);
  const people = question.takeNames(
    all.map(({ assignee }) => assignee),
    true,
  );
  const isMine = people.length === 0 && question.take("tôi,mình,my,i");
  const tasks = all.filter(
    ({ mine, project, assignee }) =>
      (!isMine || mine) &&
      (projects.length === 0 || projects.includes(project ?? "")) &&
      (people.length === 0 || people.includes(assignee ?? "")),
  );
  return [tasks, scope(isMine && { en: "yours", vi: "của bạn" }[locale], ...people, ...projects)];
}

interface Dated {
  task: Task;
  at: When;
}

function items(dated: Dated[], inquiry: Inquiry): Item[] {
  const { timeZone } = inquiry;
  return dated
    .sort((a, b) => startOf(a.at, timeZone) - startOf(b.at, timeZone))
    .map(({ task, at }) => ({
      text: [`${task.title}:`, timeText(at, timeZone), countdown(dayIn(at, timeZone), inquiry)]
        .filter(Boolean)
        .join(" "),
      detail: [task.assignee, task.project, task.location],
      ref: refTo("tasks", task.id, "title", task.title),
    }));
}

const overdue: Topic = (question, inquiry) => {
  if (!question.take("quá hạn,trễ hạn,trễ,chậm,overdue,past due,late")) return;
  question.take(TASK_WORDS);
  const [tasks, narrowed] = takeTasks(question, inquiry);
  const late = tasks.flatMap((task) =>
    task.due && isOverdue(task, inquiry.now, inquiry.timeZone) ? [{ task, at: task.due }] : [],
  );
  const headline = late.length
    ? {
        en: `${counted(late.length, "task is", "tasks are")} overdue`,
        vi: `Có ${late.length} việc quá hạn`,
      }
    : { en: "Nothing is overdue", vi: "Không có việc nào quá hạn" };
  return { headline: `${headline[inquiry.locale]}${narrowed}.`, items: items(late, inquiry) };
};

const agenda: Topic = (question, inquiry) => {
  const { today, timeZone, locale } = inquiry;
  const period = takePeriod(question, today);
  if (!period) return;
  const kind = question.takeOne(KINDS);
  const onlyDue = question.take("đến hạn,tới hạn,hạn,due,deadlines");
  question.take(TASK_WORDS);
  const [tasks, narrowed] = takeTasks(question, inquiry);
  const within = (at: When | null): boolean => at !== null && isIn(period, dayIn(at, timeZone));
  const dated = tasks
    .filter((task) => (kind ? task.calendarKind === kind : !(onlyDue && isEvent(task))))
    .flatMap((task): Dated[] => {
      if (isEvent(task)) return held(task, period.from, period.to, timeZone);
      const at = (onlyDue ? [task.due] : [task.due, task.start]).find(within);
      return at ? [{ task, at }] : [];
    });
  const noun = NOUNS[kind ?? "any"];
  const headline = {
    en: `${dated.length ? counted(dated.length, noun.en) : `No ${noun.en}s`} ${onlyDue ? "due " : ""}${period.name.en}`,
    vi: `${dated.length ? `Có ${dated.length}` : "Không có"} ${noun.vi} ${onlyDue ? "đến hạn " : ""}trong ${period.name.vi}`,
  };
  // A day's list that kept quiet about late work would mislead.
  const late =
    kind || period.to !== today
      ? 0
      : tasks.filter((task) => !within(task.due) && isOverdue(task, inquiry.now, timeZone)).length;
  const warning = {
    en: ` Still overdue from before: ${late}.`,
    vi: ` Còn ${late} việc quá hạn từ trước.`,
  };
  return {
    headline: `${headline[locale]}${narrowed}.${late ? warning[locale] : ""}`,
    items: items(dated, inquiry),
  };
};

function held(task: Task, from: Day, to: Day, timeZone: string): (Dated & { end: number })[] {
  return occurrences(task, from, to, timeZone).map(({ start, due, firstDay }) => ({
    task,
    at: start ?? due ?? firstDay,
    end: endOf(due ?? start ?? firstDay, timeZone),
  }));
}

const nextEvent: Topic = (question, inquiry) => {
  const { today, now, timeZone, locale } = inquiry;
  const kind = question.takeOne(KINDS);
  if (!kind) return;
  question.take("tiếp theo,kế tiếp,gần nhất");
  const [tasks, narrowed] = takeTasks(question, inquiry);
  const coming = tasks
    .filter((task) => task.calendarKind === kind)
    .flatMap((task) => {
      const first = dayIn(task.start ?? task.due ?? today, timeZone);
      const until = addDays(first > today ? first : today, LOOK_AHEAD_DAYS);
      return held(task, today, until, timeZone).find(({ end }) => end > now) ?? [];
    });
  const noun = NOUNS[kind];
  const headline = coming.length
    ? { en: `The next ${noun.en}s`, vi: `Các ${noun.vi} sắp tới` }
    : { en: `No ${noun.en} is planned`, vi: `Sắp tới không có ${noun.vi} nào` };
  return { headline: `${headline[locale]}${narrowed}.`, items: items(coming, inquiry) };
};

const openNeeds: Topic = (question, { records, locale }) => {
  if (!question.take("khách hàng,khách,nhu cầu,cơ hội,prospects,prospect,opportunities,open needs"))
    return;
  question.take("tiềm năng,mở,open");
  const found = (records.prospects ?? []).flatMap(({ id, name, kind, needs, industry }) => {
    const open = needs.filter(({ status }) => status === "open");
    const ref = refTo("prospects", id, kind, name);
    const detail = [industry, ...open.map(({ description }) => description.slice(0, 120))];
    return open.length > 0 ? [{ text: name, detail, ref }] : [];
  });
  const headline = {
    en: `${counted(found.length, "prospect has", "prospects have")} open needs.`,
    vi: `Có ${found.length} khách hàng tiềm năng đang có nhu cầu.`,
  };
  return { headline: headline[locale], items: found };
};

export const WORK_TOPICS = [overdue, agenda, nextEvent, openNeeds];
