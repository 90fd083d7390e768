import { report } from "@nhip/shared/api/report";
import { isManager } from "@nhip/shared/records/viewer";
import { dayIn } from "@nhip/shared/work/when";
import { requireRole, timeZoneOf } from "../accounts/caller";
import { invalid } from "../http/refusal";
import { route } from "../http/route";
import { reportQuery } from "../tasks/filters";
import { factsOf } from "./facts";
import { progressReport } from "./progress";

export const reportRoute = route({
  method: "GET",
  path: "/reports/progress",
  summary: "Count tasks by company, project, person and type",
  query: reportQuery,
  reply: report,
  async handle({ db, services, caller, query, now }) {
    for (const companyId of query.companyId) requireRole(caller, companyId, isManager);
    if (query.from && query.to && query.to < query.from) {
      throw invalid("to", {
        en: "The range cannot end before it starts",
        vi: "Ngày kết thúc không được trước ngày bắt đầu",
      });
    }
    const companies = query.companyId.map((id) => ({ id, timeZone: timeZoneOf(caller, id) }));
    const tables = await Promise.all(
      companies.map((company) => factsOf(db, services.facts, caller.revision, company)),
    );
    const todays = companies.map(({ timeZone }) => dayIn(now, timeZone));
    return progressReport(query, tables, now, todays.sort().at(-1)!);
  },
});
