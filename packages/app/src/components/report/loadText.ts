import type { Workload } from "@nhip/shared/report/workload";
import { t } from "../../strings/reportPanel";
import { formatCount } from "../../ui/format";

export function loadText({ open, overdue }: Workload): string {
  const openText = t("openCount", { open: formatCount(open) });
  return overdue
    ? `${openText} · ${t("overdueCount", { overdue: formatCount(overdue) })}`
    : openText;
}
