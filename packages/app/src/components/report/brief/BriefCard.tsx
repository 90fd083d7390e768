import type { BriefPart } from "@nhip/shared/report/brief";
import type { ReportScope } from "@nhip/shared/report/scope";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import type { Brief } from "../../../state/report/useBrief";
import { t } from "../../../strings/brief";
import { AppText } from "../../kit/AppText";
import { Button } from "../../kit/Button";
import { Card } from "../../kit/Card";
import { Column } from "../../kit/Layout";
import { SectionLabel } from "../../kit/SectionLabel";
import { Skeleton } from "../../kit/Skeleton";
import { LoadFailure } from "../../records/LoadFailure";
import { BriefTask, PartChips } from "./BriefControls";

const FIRST_TASKS = 3;

/** The first tasks of one part of the named work. */
export function BriefCard({ scope, brief }: { scope: ReportScope; brief: Brief }): ReactNode {
  const [part, setPart] = useState<BriefPart>("finished");
  const tasks = brief.parts[part];
  const params = { page: part, workOf: JSON.stringify(scope) };
  return (
    <Column gap={6}>
      <SectionLabel>{t("title")}</SectionLabel>
      <PartChips brief={brief} part={part} onPart={setPart} />
      {tasks.slice(0, FIRST_TASKS).map((task) => (
        <BriefTask key={task.id} task={task} part={part} />
      ))}
      {brief.status === "failed" ? (
        <LoadFailure retry={brief.retry} />
      ) : brief.status === "loading" ? (
        <Skeleton cards={1} />
      ) : tasks.length === 0 ? (
        <Card>
          <AppText tone="muted">{t("nothing")}</AppText>
        </Card>
      ) : (
        <Button
          look="quiet"
          label={t("seeAll", { count: tasks.length })}
          onPress={() => router.push({ pathname: "/report", params })}
        />
      )}
    </Column>
  );
}
