import { member, MONDAY, session } from "@nhip/shared/family/samples.fixture";
import { files } from "../files";
import { shareCalendar } from "./shareCalendar";

jest.mock("../files", () => ({ files: { share: jest.fn() } }));
jest.mock("uuid", () => ({ v4: require("node:crypto").randomUUID }));

test("the calendar file is shared on an engine that has no global crypto", async () => {
  const an = member("An");
  const classes = [session(an, "Piano", "17:30 18:30", { kind: "extra", collector: "Mẹ" })];
  await shareCalendar({ members: [an], classes, exams: [] }, MONDAY);
  const [{ name, mimeType, content }] = files.share.mock.calls[0];
  expect([name, mimeType]).toEqual(["nhip-2027-01-04.ics", "text/calendar"]);
  expect(content).toContain("SUMMARY:An: Piano · Extra\r\nDESCRIPTION:Who collects: Mẹ");
});
