import { useValue } from "@legendapp/state/react";
import type { Task } from "@nhip/shared/records/task";
import { BRIEF_PARTS, type BriefPart } from "@nhip/shared/report/brief";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { Brief } from "../../../state/report/useBrief";
import { t } from "../../../strings/brief";
import { AppText } from "../../kit/AppText";
import { Banner } from "../../kit/Banner";
import { Chip } from "../../kit/Chip";
import { Row } from "../../kit/Layout";
import { Segmented } from "../../kit/Segmented";
import { TaskCard } from "../../work/TaskCard";
import { grouping$, GROUPINGS, partTitle } from "./namedWork";

const STATES = {
  finished: "done",
  waiting: "waiting",
  late: "overdue",
  blocked: "blocked",
  next: "todo",
} as const;

interface Props {
  brief: Brief;
  part: BriefPart;
  onPart: (part: BriefPart) => void;
}

export function PartChips({ brief, part, onPart }: Props): ReactNode {
  return (
    <>
      <Row wrap role="group" aria-label={t("title")} style={styles.chips}>
        {BRIEF_PARTS.map((one) => (
          <Chip
            key={one}
            label={t(one)}
            count={brief.status === "ready" ? brief.parts[one].length : undefined}
            selected={one === part}
            onPress={() => onPart(one)}
          />
        ))}
      </Row>
      {part in brief.ranges && (
        <AppText variant="caption" tone="muted">
          {partTitle(part, brief)}
        </AppText>
      )}
      {part === "finished" && brief.isPartial && <Banner text={t("partial")} />}
    </>
  );
}

export function GroupingControl(): ReactNode {
  return (
    <Segmented
      label={t("groupBy")}
      options={GROUPINGS.map((value) => ({ value, label: t(value) }))}
      value={useValue(grouping$)}
      onChange={(grouping) => grouping$.set(grouping)}
    />
  );
}

export function BriefTask({ task, part }: { task: Task; part: BriefPart }): ReactNode {
  return <TaskCard task={task} under={STATES[part]} showsReason={part !== "finished"} />;
}

const styles = StyleSheet.create({ chips: { rowGap: 0, columnGap: 6 } });
