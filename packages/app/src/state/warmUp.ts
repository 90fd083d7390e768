import { groupOf, momentIn } from "@nhip/shared/work/placement";
import { transactions } from "./money/transactions";
import { companyRecords } from "./records";
import { serverNow$ } from "./serverClock";
import { currentMe } from "./session";

const HOME_FIRST_MS = 500;
const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, HOME_FIRST_MS));

/** While the user looks at Home, does the slow part of opening the two modules that grow for years. */
export async function warmUp(): Promise<void> {
  const tasks = await companyRecords("tasks").load();
  await pause();
  const { companies } = currentMe();
  const moments = new Map(
    companies.map(({ id, timeZone }) => [id, momentIn(serverNow$.peek(), timeZone)]),
  );
  // A task's place in the list is remembered for the day.
  for (const task of tasks) {
    const moment = moments.get(task.companyId);
    if (moment) groupOf(task, moment);
  }
  await pause();
  await transactions.load();
}
