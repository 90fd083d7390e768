import { expect, it } from "vitest";
import { check } from "../problems";
import { blankTask, taskFormSchema } from "./form";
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
  [{ calendarKind: "meeting", repeat: daily }, "start", "Choose the day that it repeats from"],
  [
    { due: "2027-01-06", repeat: { ...daily, until: "2027-01-05" } },
    "repeat",
    "The last day cannot be before the first",
  ],
])("refuses %j", (fields, field, message) => {
  expect(checked(fields).problems).toEqual([{ field, message }]);
});
