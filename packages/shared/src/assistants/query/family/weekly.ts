import type { Item } from "../../replyStyles";
import { highest, wordsOf } from "../matching";
import { groupBy, sortedBy } from "../measure";
import type { Answer, Query } from "../query";
import { isInPart } from "../when";
import { facts, refTo, sentence, unique, Wording } from "../wording";
import type { FamilyIndex } from "./familyIndex";
import { hours, type Session, sessionsOf } from "./sessions";

/** Each class once, with its weekdays. */
export function weekly(query: Query, index: FamilyIndex): Answer {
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
