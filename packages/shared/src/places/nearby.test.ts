import { expect, test } from "vitest";
import { formatDistance, metresTo, sortPlaces } from "./nearby";

const HANOI = { lat: 21.0285, lng: 105.8542 };
const places = [
  { name: "Én", lat: 21.03, lng: 105.85 },
  { name: "Đào", lat: null, lng: null },
  { name: "ăn Sài Gòn", lat: 10.7769, lng: 106.7009 },
  { name: "Dừa", ...HANOI },
];
const names = (here) => sortPlaces(places, here).map(({ name }) => name);

test("nearest first, and a place without coordinates last", () => {
  expect(names(HANOI)).toEqual(["Dừa", "Én", "ăn Sài Gòn", "Đào"]);
  expect(metresTo(places[2], HANOI) / 1000).toBeCloseTo(1144, -1);
});

test("without a location, in the Vietnamese alphabet's order", () => {
  expect(names(undefined)).toEqual(["ăn Sài Gòn", "Dừa", "Đào", "Én"]);
});

test("distances read as people say them", () => {
  const shown = [0, 844, 996, 12_340, 99_990].map((metres) => formatDistance(metres, "vi"));
  expect(shown).toEqual(["0 m", "840 m", "1,0 km", "12,3 km", "100 km"]);
});
