import type { Company } from "@nhip/shared/api/accounts";
import type { TasksPreview } from "@nhip/shared/api/imports";
import { changedFields } from "@nhip/shared/records/edits";
import { isLeader } from "@nhip/shared/records/viewer";
import type { ReactNode } from "react";
import { Restricted } from "../../components/admin/Restricted";
import { ImportScreen } from "../../components/imports/ImportScreen";
import { type TaskEdit, TaskEditor } from "../../components/imports/RowEditors";
import { type Keyed, useSheet } from "../../state/imports/useSheet";
import { useCompany, useViewer } from "../../state/session";
import { useNames } from "../../state/work/names";
import { t } from "../../strings/imports";
import { t as steps } from "../../strings/moveIn";
import { t as work } from "../../strings/work";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

type Row = TasksPreview["rows"][number];

const ABOUT_ASSIGNEE = ["unknown_assignee", "several_assignees", "not_in_team"];

function Import({ company }: { company: Company }): ReactNode {
  const sheet = useSheet<Row>("tasks", company.id);
  const { memberName } = useNames();

  function correct(row: Keyed<Row>, edit: TaskEdit): void {
    const { assigneeId } = edit;
    if (row.assigneeText && assigneeId !== row.assigneeId) {
      // Only those still in doubt: two people who share a name are placed one row at a time.
      const alike = sheet.opened!.rows.filter(
        (other) => !other.assigneeId && other.assigneeText === row.assigneeText,
      );
      sheet.correct(alike, ({ problems }) => ({
        assigneeId,
        problems: problems.filter(({ code }) => !ABOUT_ASSIGNEE.includes(code)),
      }));
    }
    const start = row.start && edit.due && row.start > edit.due ? null : row.start;
    const problems = assigneeId
      ? []
      : row.problems.filter(({ code }) => ABOUT_ASSIGNEE.includes(code));
    sheet.correct([row], () => ({
      ...changedFields(row, { ...row, ...edit, start }),
      skip: false,
      problems,
    }));
  }

  return (
    <ImportScreen
      title={steps("importTasks")}
      companyName={company.name}
      sheet={sheet}
      describe={({ title, assigneeId, due, project, status, skip }) => ({
        title,
        facts: joinFacts(
          assigneeId ? memberName(assigneeId) : !skip && t("keptByMe"),
          due && formatDay(due),
          project,
          work(status),
        ),
      })}
      renderEditor={(row, close) => (
        <TaskEditor
          companyId={company.id}
          row={row}
          onLeaveOut={() => {
            sheet.correct([row], () => ({ skip: true }));
            close();
          }}
          onDone={(edit) => {
            correct(row, edit);
            close();
          }}
        />
      )}
    />
  );
}

export function ImportTasks(): ReactNode {
  const company = useCompany();
  const viewer = useViewer(company?.id);
  return company && isLeader(viewer) ? <Import company={company} /> : <Restricted to="managers" />;
}
