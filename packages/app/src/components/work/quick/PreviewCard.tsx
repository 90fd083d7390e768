import type { Day } from "@nhip/shared/days";
import { check } from "@nhip/shared/problems";
import { tasks } from "@nhip/shared/records/task";
import type { PreviewLine } from "@nhip/shared/work/quick/preview";
import type { QuickTask, Reading } from "@nhip/shared/work/quick/readQuickLines";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { currentLocale } from "../../../state/preferences";
import { useNames } from "../../../state/work/names";
import { t } from "../../../strings/workTask";
import { formatNearDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Card } from "../../kit/Card";
import { Chip } from "../../kit/Chip";
import type { IconName } from "../../kit/Icon";
import { Row } from "../../kit/Layout";
import { RemovableChip } from "../RemovableChip";

interface Props extends Omit<PreviewLine, "line"> {
  today: Day;
  onUndone: (undone: Reading[]) => void;
}

export function titleProblem({ title }: QuickTask): string | undefined {
  const checked = check(tasks.fields.title, title, currentLocale());
  return checked.ok ? undefined : `${t("title")}: ${checked.problems[0].message}`;
}

export function PreviewCard({ task, flags, isHeading, today, undone, onUndone }: Props): ReactNode {
  const { memberName } = useNames();
  const problem = isHeading ? undefined : titleProblem(task);
  const chip = (reading: Reading, icon: IconName, text: string): ReactNode => (
    <RemovableChip
      icon={icon}
      text={text}
      label={t("undoReading", { reading: text })}
      onRemove={() => onUndone([...undone, reading])}
    />
  );
  return (
    <Card style={styles.card}>
      <AppText
        variant={isHeading ? "body" : "strong"}
        tone={isHeading ? "muted" : "text"}
        numberOfLines={4}
      >
        {task.title}
      </AppText>
      <Row wrap style={styles.chips}>
        {task.assigneeId && chip("assigneeId", "person-outline", memberName(task.assigneeId))}
        {task.due && chip("due", "calendar-outline", formatNearDay(task.due, today))}
        {task.time && chip("time", "time-outline", task.time)}
        {isHeading && (
          <RemovableChip
            icon="list-outline"
            text={t("heading")}
            label={t("undoHeading", { line: task.title })}
            onRemove={() => onUndone([...undone, "heading"])}
          />
        )}
        {undone.length > 0 && (
          <Chip icon="refresh" label={t("redoReading")} onPress={() => onUndone([])} />
        )}
      </Row>
      {flags.map(({ name, reason }, index) => (
        <AppText key={index} variant="small" tone="warning">
          {t(reason, { name })}
        </AppText>
      ))}
      {problem ? (
        <AppText variant="small" tone="danger">
          {problem}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 10 }, chips: { rowGap: 0 } });
