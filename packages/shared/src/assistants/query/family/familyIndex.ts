import type { Sent } from "../../sentRecords";
import { type Document, documentOf, Searched } from "../matching";
import type { Query, Setting } from "../query";

export type Member = Sent<"members">;

/** The Family assistant's records, ready to be looked through. */
export interface FamilyIndex extends Setting {
  members: Member[];
  classes: Document<Sent<"classes">>[];
  exams: Document<Sent<"exams">>[];
  events: Document<Sent<"events">>[];
  breaks: Document<Member["breaks"][number] & { memberId: string }>[];
  appointments: Document<Sent<"appointments">>[];
  titles: Searched;
  nameOf(record: { memberId: string }): string;
}

export function indexFamily(setting: Setting): FamilyIndex {
  const {
    members = [],
    classes = [],
    exams = [],
    events = [],
    appointments = [],
  } = setting.records;
  const names = new Map(members.map(({ id, name }) => [id, name]));
  const breaks = members.flatMap(({ id, breaks: own }) =>
    own.map((pause) => ({ ...pause, memberId: id })),
  );
  const handedTo = (memberId: string): (string | null)[] =>
    members.find(({ id }) => id === memberId)?.handovers?.map(({ collector }) => collector) ?? [];
  return {
    ...setting,
    members,
    classes: classes.map((one) =>
      documentOf(
        one,
        one.subject,
        one.teacher,
        one.place,
        one.collector,
        ...handedTo(one.memberId),
      ),
    ),
    exams: exams.map((one) => documentOf(one, one.subject, one.room, one.note)),
    events: events.map((one) => documentOf(one, one.personName, one.note)),
    breaks: breaks.map((one) => documentOf(one, one.name)),
    appointments: appointments.map((one) =>
      documentOf(one, one.title, one.place, one.adult, one.note),
    ),
    titles: new Searched([
      ...classes.flatMap(({ subject, teacher, place, collector }) => [
        subject,
        teacher,
        place,
        collector,
      ]),
      ...exams.map(({ subject }) => subject),
      ...events.map(({ personName }) => personName),
      ...appointments.map(({ title }) => title),
    ]),
    nameOf: ({ memberId }) => names.get(memberId) ?? "",
  };
}

/** The documents of the members whom a query names, or of all. */
export function theirs<Item extends { memberId: string }>(
  documents: Document<Item>[],
  { who }: Query,
  index: FamilyIndex,
): Document<Item>[] {
  return Array.isArray(who)
    ? documents.filter(({ item }) => who.includes(index.nameOf(item)))
    : documents;
}
