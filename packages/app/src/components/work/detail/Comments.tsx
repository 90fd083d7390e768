import type { RecordOf } from "@nhip/shared/records/resources";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import type { ReactNode } from "react";
import { confirm } from "../../../state/confirm";
import { companyRecords, useRecordsWhere } from "../../../state/records";
import { useViewer } from "../../../state/session";
import { useNames } from "../../../state/work/names";
import { useCompanyDay } from "../../../state/work/time";
import { common } from "../../../strings/common";
import { t } from "../../../strings/workTask";
import { AppText } from "../../kit/AppText";
import { Avatar } from "../../kit/Avatar";
import { Card } from "../../kit/Card";
import { IconButton } from "../../kit/IconButton";
import { Column, Row } from "../../kit/Layout";
import { SectionLabel } from "../../kit/SectionLabel";
import { LoadFailure } from "../../records/LoadFailure";
import { UnsentMark } from "../../sync/UnsentMark";
import { whenText } from "../whenText";
import { Composer } from "./Composer";

const comments = companyRecords("comments");

interface Props {
  task: Task;
  onHasDraft: (hasDraft: boolean) => void;
}

export function Comments({ task, onHasDraft }: Props): ReactNode {
  const { records, status, retry } = useRecordsWhere(comments, "taskId", task.id);
  const sorted = [...records].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return (
    <Column>
      <SectionLabel>{t("comments")}</SectionLabel>
      {status === "failed" && <LoadFailure retry={retry} />}
      {sorted.map((comment) => (
        <Comment key={comment.id} comment={comment} task={task} />
      ))}
      <Composer
        multiline
        label={t("newComment")}
        button={{ icon: "send", label: t("send") }}
        onAdd={(text) => comments.create({ companyId: task.companyId, taskId: task.id, text })}
        onHasDraft={onHasDraft}
      />
    </Column>
  );
}

function Comment({ comment, task }: { comment: RecordOf<"comments">; task: Task }): ReactNode {
  const name = useNames().memberName(comment.creatorId);
  const { today, timeZone } = useCompanyDay(task.companyId);
  const mayDelete = can(useViewer(task.companyId), "delete", "comments", comment, task);

  async function askAndDelete(): Promise<void> {
    const question = { title: t("deleteCommentTitle"), message: comment.text };
    if (await confirm({ ...question, confirmLabel: common("delete"), destructive: true }))
      await comments.remove(comment.id);
  }

  return (
    <Card>
      <Row gap={10}>
        <Avatar name={name} size={36} />
        <Column gap={0} grow>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {whenText(comment.createdAt, today, timeZone)}
          </AppText>
        </Column>
        <UnsentMark id={comment.id} />
        {mayDelete && (
          <IconButton icon="close" tone="muted" label={t("deleteComment")} onPress={askAndDelete} />
        )}
      </Row>
      <AppText selectable>{comment.text}</AppText>
    </Card>
  );
}
