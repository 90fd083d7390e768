import { duePeople } from "../../../people/keepInTouch";
import { findSomeone } from "../../findSomeone";
import { counted, type Item, MOST_ITEMS } from "../../replyStyles";
import type { Sent } from "../../sentRecords";
import { matching, wordsOf } from "../matching";
import { sortedBy } from "../measure";
import type { Answer, Query } from "../query";
import { isWithin } from "../when";
import { facts, note, Wording } from "../wording";
import type { PersonalIndex } from "./personalIndex";

type Person = Sent<"persons">;

const CLOSE = 4;

const lastDay = ({ lastContactAt }: Person): string | null => lastContactAt?.slice(0, 10) ?? null;

function lineOf(person: Person, words: Wording, isAlone: boolean): Item {
  const { id, name, title, organization, city, tags, log } = person;
  const last = lastDay(person);
  const talks = sortedBy(log ?? [], ({ date }) => date)
    .filter((entry) => entry.note)
    .slice(isAlone ? -3 : -1)
    .reverse();
  const about = facts(
    title,
    organization,
    city,
    isAlone && tags.join(", "),
    isAlone && note(person.note),
    last
      ? `${words.say("last contact", "liên lạc lần cuối")} ${words.countdown(last)}`
      : words.say("no contact noted", "chưa ghi lần liên lạc nào"),
    ...talks.map((talk) =>
      talk.date.slice(0, 10) === last
        ? note(talk.note)
        : `${words.date(talk.date.slice(0, 10))} ${note(talk.note)}`,
    ),
  );
  return { text: `${name}: ${about}`, ref: { type: "persons", id, evidence: [] } };
}

function listed(headline: string, people: Person[], words: Wording): Answer {
  return {
    headline,
    items: people.slice(0, MOST_ITEMS).map((person) => lineOf(person, words, people.length === 1)),
    total: people.length,
    focus:
      people.length > 0
        ? {
            subject: "people",
            who: people.map(({ name }) => name),
            about: undefined,
            words: undefined,
          }
        : undefined,
  };
}

function answerFinder(
  { words: asked = "", about, measure }: Query,
  index: PersonalIndex,
  words: Wording,
): Answer {
  const persons = index.records.persons ?? [];
  const { text, result } = findSomeone(
    { people: persons, questions: [asked], today: index.today },
    "brief",
    index.locale,
  );
  const found = result.matches
    .slice(0, MOST_ITEMS)
    .flatMap(({ id }) => persons.find((person) => person.id === id) ?? []);
  if (found.length > 0) {
    const closest =
      measure === "most"
        ? found.filter(({ closeness }) => closeness === found[0]?.closeness)
        : found;
    const answer = listed(
      closest === found ? text : words.say("Closest to you:", "Thân nhất với bạn:"),
      closest,
      words,
    );
    return {
      ...answer,
      items: answer.items.map((item, at) => ({
        ...item,
        ref: { type: "persons", ...result.matches[at]! },
      })),
    };
  }
  const close =
    /th[âa]n|close/i.test(asked) && result.understood.trades.length === 0
      ? sortedBy(
          persons.filter(({ closeness }) => closeness >= CLOSE),
          ({ closeness }) => -closeness,
        )
      : [];
  if (close.length > 0 && result.ruledOut === 0)
    return listed(words.say("Close to you:", "Những người thân với bạn:"), close, words);
  const worded = about && result.ruledOut === 0 ? matching(about, index.people) : [];
  if (about && worded.length > 0)
    return listed(
      words.say(`People matching “${wordsOf(about)}”:`, `Người quen khớp với “${wordsOf(about)}”:`),
      worded,
      words,
    );
  const { trades, conditions, words: own } = result.understood;
  if (trades.length + conditions.length === 0 && !own && measure === "count") {
    return {
      headline: words.say(
        `You have ${counted(persons.length, "person", "people")} in your network.`,
        `Bạn đã lưu ${persons.length} người quen.`,
      ),
      items: [],
    };
  }
  return { headline: text, items: [], isUnsure: trades.length + conditions.length === 0 };
}

export function answerPeople(query: Query, index: PersonalIndex): Answer {
  const words = new Wording(index);
  const { subject, who, period, measure } = query;
  const persons = index.records.persons ?? [];
  if (Array.isArray(who)) {
    const named = persons.filter(({ name }) => who.includes(name));
    return listed(words.say(`About ${who.join(", ")}:`, `Về ${who.join(", ")}:`), named, words);
  }
  if (subject === "contactsDue" && measure === "oldest") {
    const oldest = sortedBy(persons.filter(lastDay), (person) => lastDay(person) ?? "").slice(0, 1);
    return listed(
      words.headline(
        oldest.length,
        [oldest.length ? "longest out of touch" : "no contact is noted yet"],
        [oldest.length ? "lâu nhất chưa liên lạc" : "chưa ghi lần liên lạc nào"],
      ),
      oldest,
      words,
    );
  }
  if (subject === "contactsDue") {
    const rhythms = persons.map((person) => ({
      ...person,
      lastContactAt: lastDay(person),
      createdAt: person.createdAt?.slice(0, 10) ?? null,
    }));
    const due = duePeople(rhythms, period && period.to > index.today ? period.to : index.today);
    const count = due.length;
    return listed(
      words.headline(
        count,
        [
          count
            ? `it is time to contact ${counted(count, "person", "people")}`
            : "nobody is due for contact",
        ],
        [count ? `đã đến lúc hỏi thăm ${count} người` : "chưa đến hạn hỏi thăm ai"],
      ),
      due,
      words,
    );
  }
  if (subject !== "contacted") return answerFinder(query, index, words);
  const isThen = (person: Person): boolean =>
    [person.lastContactAt, ...(person.log ?? []).map(({ date }) => date)].some(
      (date) => date && (!period || isWithin(period, date.slice(0, 10))),
    );
  const all = sortedBy(persons.filter(isThen), (person) => lastDay(person) ?? "").reverse();
  const met = period ? all : all.slice(0, measure === "last" || measure === "next" ? 1 : 2);
  const when = words.period(period) ?? words.say("most recently", "gần đây nhất");
  return listed(
    words.headline(
      met.length,
      [
        met.length
          ? `you were in touch with ${counted(met.length, "person", "people")}`
          : "no contact is noted",
        when,
      ],
      [when, met.length ? `bạn đã liên lạc với ${met.length} người` : "chưa ghi lần liên lạc nào"],
    ),
    met,
    words,
  );
}
