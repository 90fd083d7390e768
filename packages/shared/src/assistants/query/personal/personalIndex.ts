import type { Sent } from "../../sentRecords";
import { type Document, documentOf, Searched } from "../matching";
import type { Setting } from "../query";
import { unique } from "../wording";

/** The Personal assistant's records, ready to be looked through. */
export interface PersonalIndex extends Setting {
  money: Document<Sent<"transactions">>[];
  places: Document<Sent<"places">>[];
  people: Document<Sent<"persons">>[];
  titles: Searched;
}

export function indexPersonal(setting: Setting): PersonalIndex {
  const { transactions = [], places = [], persons = [] } = setting.records;
  return {
    ...setting,
    money: transactions.map((one) => documentOf(one, one.note, one.category)),
    places: places.map((one) => documentOf(one, one.name, one.address, one.note)),
    people: persons.map((one) =>
      documentOf(
        one,
        one.name,
        one.title,
        one.organization,
        one.city,
        one.note,
        ...one.tags,
        ...(one.log ?? []).map(({ note }) => note),
      ),
    ),
    titles: new Searched(
      unique([
        ...transactions.flatMap(({ category, note }) => [category, note]),
        ...places.flatMap(({ name, address, note }) => [name, address, note]),
        ...persons.flatMap(({ name, title, organization, city }) => [
          name,
          title,
          organization,
          city,
        ]),
      ]),
    ),
  };
}
