import { expect, it } from "vitest";
import { timeIn, whenAt } from "./clock";

it.each([
  ["Asia/Ho_Chi_Minh", "2027-03-10", "00:30", "2027-03-09T17:30:00.000Z"],
  ["Europe/Berlin", "2020-10-25", "09:00", "2020-10-25T08:00:00.000Z"],
  ["UTC", "2027-03-10", null, "2027-03-10"],
])("reads and writes the clocks of %s", (zone, day, time, when) => {
  expect(whenAt(day, time, zone)).toBe(when);
  expect(timeIn(when, zone)).toBe(time);
});

it("goes by the device's clocks in a zone that the device does not know", () => {
  const nine = new Date(2027, 2, 10, 9).toISOString();
  expect(whenAt("2027-03-10", "09:00", "Asia/Unheard_Of")).toBe(nine);
  expect(timeIn(nine, "Asia/Unheard_Of")).toBe("09:00");
});
