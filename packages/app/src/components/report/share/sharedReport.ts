import { countOf } from "@nhip/shared/api/report";
import { BRIEF_PARTS, type BriefPart } from "@nhip/shared/report/brief";
import type { Brief } from "../../../state/report/useBrief";
import { t as words } from "../../../strings/brief";
import { t } from "../../../strings/report";
import { formatCount } from "../../../ui/format";
import { type Grouping, partTitle, type WorkGroup, type WorkNamer } from "../brief/namedWork";
import type { NamedReport } from "../namedReport";
import { doneOfText, percentText } from "../wording";

/** All that the text, the PDF and the workbook are written from. */
export interface SharedReport extends WorkNamer {
  named: NamedReport;
  brief: Brief;
  grouping: Grouping;
}

export interface SharedPart {
  part: BriefPart;
  title: string;
  groups: WorkGroup[];
  /** Says what the groups leave out. */
  note?: string;
}

/** The named work, with at most so many tasks in each part. */
export function partsOf({ brief, grouping, groupsOf }: SharedReport, most: number): SharedPart[] {
  return BRIEF_PARTS.map((part) => {
    const tasks = brief.parts[part];
    const notes = [
      tasks.length > most && t("andMore", { count: tasks.length - most }),
      part === "finished" && brief.isPartial && words("partial"),
    ];
    return {
      part,
      title: `${partTitle(part, brief)}: ${formatCount(tasks.length)}`,
      groups: groupsOf(tasks.slice(0, most), grouping),
      note: notes.filter(Boolean).join(" ") || undefined,
    };
  });
}

export function mainFigures({
  report: { total, overdueBefore },
}: NamedReport): { label: string; figure: string; hint?: string }[] {
  return [
    {
      label: t("completion"),
      figure: percentText(total),
      hint: total.percent === null ? undefined : doneOfText(total),
    },
    { label: t("open"), figure: formatCount(countOf(total, "open")) },
    { label: t("overdue"), figure: formatCount(total.overdue) },
    ...(overdueBefore > 0
      ? [{ label: t("overdueBefore"), figure: formatCount(overdueBefore) }]
      : []),
  ];
}
