import { pickupsOf } from "../../../family/runs";
import { periodFrom } from "../../../reading/periods";
import { isIn, Searched, wordsOf } from "../matching";
import type { Answer, Query } from "../query";
import { isInPart } from "../when";
import { clock, facts, refTo, sentence, Wording } from "../wording";
import type { FamilyIndex } from "./familyIndex";
import { daysOf, sessionsOf, subjectsOf, dayOf } from "./sessions";
import { weekly } from "./weekly";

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
