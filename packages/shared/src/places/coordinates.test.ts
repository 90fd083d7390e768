import { expect, test } from "vitest";
import { readPoint, writePoint } from "./coordinates";

test.each([
  "21.0285, 105.8542",
  " (21.0285,105.8542)\n",
  "21.0285 105.8542",
  "21,0285, 105,8542",
  "21,0285,105,8542",
  "21,0285; 105,8542",
  "21.02850° N, 105.85420° E",
  "21,02850° B, 105,85420° Đ",
  `21°01'42.6"N 105°51'15.12"E`,
  "21° 1′ 42.6″ N, 105° 51′ 15.12″ E",
  "geo:21.0285,105.8542?z=17",
  "https://www.google.com/maps/place/Ho+Guom/@21.03,105.85,17z/data=!3m1!8m2!3d21.0285!4d105.8542",
  "https://www.google.com/maps/@21.0285,105.8542,17z",
  "Hồ Gươm https://www.google.com/maps/search/?api=1&query=21.0285%2C105.8542",
  "https://maps.apple.com/?ll=21.0285,105.8542&q=Hồ",
])("reads %j", (typed) => {
  expect(writePoint(readPoint(typed))).toBe("21.028500, 105.854200");
});

test.each(["-33.86, -70.65", "33.86° S, 70.65° W", "33,86° N, 70,65° T"])(
  "%j is south and west",
  (typed) => {
    expect(readPoint(typed)).toEqual({ lat: -33.86, lng: -70.65 });
  },
);

test.each([
  ["105.8542, 21.0285", "outOfRange"],
  ["https://maps.app.goo.gl/AbC123", "linkWithoutPoint"],
  ["21,105", "unreadable"],
  ["21.0285", "unreadable"],
  ["12 Hàng Bài", "unreadable"],
  ["1".repeat(100_000), "unreadable"],
])("refuses case %#", (typed, problem) => {
  expect(readPoint(typed)).toBe(problem);
});
