import { expect, test } from "vitest";
import { soonestReminders } from "./reminder";

const reminders = Array.from({ length: 65 }, (_, index) => ({ id: `r${index}`, at: 65 - index }));
const times = (now) => soonestReminders(reminders, now).map(({ at }) => at);

test("of 65 reminders the soonest 64 are scheduled, and the last follows later", () => {
  expect(times(0)).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
  expect(times(1)).toEqual(Array.from({ length: 64 }, (_, index) => index + 2));
});
