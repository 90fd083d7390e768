import { noteOf } from "./wording";

const moved = (task) =>
  noteOf(
    { kind: "rescheduled" },
    { status: "todo", calendarKind: "task", ...task },
    "Asia/Ho_Chi_Minh",
  );

test("a changed date is given in the company's time, before its reason", () => {
  expect(moved({ due: "2027-01-15", changeNote: "Chờ hàng" })).toMatch(/15.*2027 · Chờ hàng$/);
  const meeting = { calendarKind: "meeting", start: "2027-01-14T19:30:00Z", due: "2027-01-20" };
  expect(moved(meeting)).toMatch(/15.*2027 02:30$/);
  expect(moved({ ...meeting, repeat: { every: "week" } })).toBeUndefined();
  expect(moved({ due: null })).toBeUndefined();
});
