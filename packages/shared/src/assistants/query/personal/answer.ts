import { counted } from "../../replyStyles";
import { matching, wordsOf } from "../matching";
import type { Answer, Query } from "../query";
import { facts, note, refTo, Wording } from "../wording";
import { answerMoney } from "./money";
import { answerPeople } from "./people";
import type { PersonalIndex } from "./personalIndex";

const PLACES = {
  restaurant: ["restaurant", "quán ăn"],
  lodging: ["hotel", "chỗ nghỉ"],
  gift: ["gift shop", "chỗ mua quà"],
  any: ["place", "địa điểm"],
} as const;

function answerPlaces({ only, about }: Query, index: PersonalIndex): Answer {
  const words = new Wording(index);
  const all = matching(about, index.places);
  const ofKind = all.filter(({ category }) => category === only);
  // "Quán ô mai" is named by its own words, whatever kind it was saved as.
  const isByName =
    !!about &&
    index.places.some(
      ({ item, name }) =>
        all.includes(item) &&
        about.every(({ spellings }) => spellings.some((each) => name.has(each))),
    );
  const found = !only || (ofKind.length === 0 && isByName) ? all : ofKind;
  const [en, vi] =
    found === ofKind && (only === "restaurant" || only === "lodging" || only === "gift")
      ? PLACES[only]
      : PLACES.any;
  return {
    headline: words.headline(
      found.length,
      [
        "you have saved",
        found.length ? counted(found.length, en) : `no ${en}`,
        about && `matching “${wordsOf(about)}”`,
      ],
      [
        found.length ? `bạn đã lưu ${found.length} ${vi}` : `bạn chưa lưu ${vi} nào`,
        about && `khớp với “${wordsOf(about)}”`,
      ],
    ),
    items: found.map((place) => ({
      text: [place.name, facts(place.address, note(place.note))].filter(Boolean).join(": "),
      ref: refTo("places", place.id, "name", place.name),
    })),
  };
}

export function answerPersonal(query: Query, index: PersonalIndex): Answer | undefined {
  const { subject, about, period, measure } = query;
  if (subject === "places") return answerPlaces(query, index);
  if (subject === "people" || subject === "contactsDue" || subject === "contacted")
    return answerPeople(query, index);
  return subject || about || (period && measure) ? answerMoney(query, index) : undefined;
}
