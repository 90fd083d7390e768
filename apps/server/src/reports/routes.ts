import { report } from "@nhip/shared/api/report";
import { isLeader, manages } from "@nhip/shared/records/viewer";
import { dayIn } from "@nhip/shared/work/when";
import { requireRole, timeZoneOf } from "../accounts/caller";
import { teamsIn } from "../accounts/teams";
import { invalid } from "../http/refusal";
import { route } from "../http/route";
import { reportQuery } from "../tasks/filters";
import { factsOf } from "./facts";
import { progressReport } from "./progress";

export const reportRoute = route({
  method: "GET",
  path: "/reports/progress",
  summary: "Count tasks by company, project, team, person and type",
  query: reportQuery,
  reply: report,
  async handle({ db, services, caller, query, now }) {
    const viewers = query.companyId.map((id) => requireRole(caller, id, isLeader));
    if (query.from && query.to && query.to < query.from) {
      throw invalid("to", {
        en: "The range cannot end before it starts",
        vi: "Ngày kết thúc không được trước ngày bắt đầu",
      });
    }
    const companies = query.companyId.map((id) => ({ id, timeZone: timeZoneOf(caller, id) }));
    const sources = await Promise.all(
      companies.map(async (company, index) => ({
        teams: await teamsIn(db, company.id),
        table: await factsOf(db, services.facts, caller.revision, company),
        isManaged: (userId: string) => manages(viewers[index]!, userId),
      })),
    );
    const todays = companies.map(({ timeZone }) => dayIn(now, timeZone));
    return progressReport(query, sources, now, todays.sort().at(-1)!);
  },
});
