import { expect, it } from "vitest";
import { check } from "../problems";
import { blankTask, formChanges, taskFormSchema } from "./form";
import { ME, ZONE } from "./testTask";

const daily = { every: "day", weekdays: [], until: null };
const checked = (fields) =>
  check(taskFormSchema(ZONE, []), { ...blankTask(ME), title: "Quote", ...fields }, "en");

it("accepts a title alone", () => {
  expect(checked({}).value).toMatchObject({ title: "Quote", assigneeId: ME, due: null });
});

it.each([
  [{ title: "  " }, "title", "This is required"],
  [{ title: "x".repeat(201) }, "title", "At most 200 characters"],
  [{ projectId: ME }, "projectId", "This project no longer exists"],
  [{ due: "2027-02-30" }, "due", "Enter a real date"],
  [{ start: "2027-01-06", due: "0202-01-01" }, "due", "Enter a real date"],
  [{ start: "2027-01-06", due: "2027-01-05" }, "due", "The due date cannot be before the start"],
  [{ calendarKind: "meeting", repeat: daily }, "start", "Choose the day that it takes place"],
  [
    { due: "2027-01-06", repeat: { ...daily, until: "2027-01-05" } },
    "repeat",
    "The last day cannot be before the first",
  ],
  [
    {
      calendarKind: "meeting",
      start: "2027-01-04",
      repeat: { every: "week", weekdays: [5], until: "2027-01-07" },
    },
    "repeat",
    "The last day cannot be before the first",
  ],
])("refuses %j", (fields, field, message) => {
  expect(checked(fields).problems).toEqual([{ field, message }]);
});

it("saves a series' rule and its skipped days apart, and each only if it changed", () => {
  const skipped = ["2027-01-07", "2027-01-08"];
  const opened = { ...blankTask(ME), repeat: { ...daily, skipped } };
  const saving = (repeat) => formChanges(opened, { ...opened, repeat });
  const ended = { ...daily, until: "2027-02-01" };
  expect(saving({ ...ended, skipped })).toEqual({ repeat: ended });
  expect(saving({ ...daily, skipped: ["2027-01-08"] })).toEqual({ skips: { "2027-01-07": false } });
  expect(saving(null)).toEqual({ repeat: null });
});
