import { expect, test } from "vitest";
import { withContact, withoutContact } from "./contactLog";

test("deleting an entry returns to a last contact that was typed into the form", () => {
  const logged = withContact(
    { log: [], lastContactAt: "2026-09-01" },
    { date: "2027-01-06", note: null },
  );
  expect(logged.lastContactAt).toBe("2027-01-06");
  expect(withoutContact(logged, logged.log[0]).lastContactAt).toBe("2026-09-01");
});
