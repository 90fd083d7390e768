import type { Day } from "@nhip/shared/days";
import type { PreviewLine } from "@nhip/shared/work/quick/preview";
import type { Choices } from "@nhip/shared/work/quick/types";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useNames } from "../../../state/work/names";
import { t } from "../../../strings/quick";
import { formatNearDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Card } from "../../kit/Card";
import { Chip } from "../../kit/Chip";
import type { IconName } from "../../kit/Icon";
import { IconButton } from "../../kit/IconButton";
import { Row } from "../../kit/Layout";
import { RemovableChip } from "../RemovableChip";
import { DoubtRow } from "./DoubtRow";

interface Props {
  preview: PreviewLine;
  problem?: string;
  today: Day;
  choices: Choices;
  onChoices: (choices: Choices) => void;
}

export function PreviewCard({ preview, problem, today, choices, onChoices }: Props): ReactNode {
  const { line, role, task, doubts } = preview;
  const { memberName } = useNames();
  const choose = (choice: Choices): void => onChoices({ ...choices, ...choice });
  const chip = (reading: keyof Choices, icon: IconName, text: string): ReactNode => (
    <RemovableChip
      icon={icon}
      text={text}
      label={t("undo", { reading: text })}
      onRemove={() => choose({ [reading]: null })}
    />
  );
  const readings = (
    <>
      <Row wrap style={styles.chips}>
        {task.assigneeId && chip("assigneeId", "person-outline", memberName(task.assigneeId))}
        {task.due && chip("due", "calendar-outline", formatNearDay(task.due, today))}
        {task.time && chip("time", "time-outline", task.time)}
        {task.repeat && chip("repeat", "repeat", t(task.repeat.every))}
        {Object.keys(choices).some((choice) => choice !== "isTask") && (
          <Chip icon="refresh" label={t("redo")} onPress={() => onChoices({})} />
        )}
      </Row>
      {doubts.map((doubt, index) => (
        <DoubtRow key={index} doubt={doubt} today={today} onChoose={choose} />
      ))}
    </>
  );

  if (role !== "task") {
    return (
      <View style={styles.other}>
        <Row>
          <View style={styles.words}>
            <AppText variant="small" tone="muted" numberOfLines={2}>
              {line}
            </AppText>
            <AppText variant="label" tone="muted">
              {t(role)}
            </AppText>
          </View>
          <IconButton
            icon="add-circle-outline"
            tone="muted"
            label={t("makeTask", { line })}
            onPress={() => choose({ isTask: true })}
          />
        </Row>
        {readings}
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.words}>
          <AppText variant="strong" numberOfLines={4}>
            {task.title}
          </AppText>
          {task.description && (
            <AppText variant="small" tone="muted" numberOfLines={2}>
              {task.description}
            </AppText>
          )}
        </View>
        <IconButton
          icon="remove-circle-outline"
          tone="muted"
          label={t("leaveOut", { line: task.title })}
          onPress={() => choose({ isTask: false })}
        />
      </Row>
      {readings}
      {problem && (
        <AppText variant="small" tone="danger">
          {problem}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6, paddingRight: 4 },
  other: { paddingLeft: 14, paddingRight: 4 },
  words: { flex: 1 },
  chips: { rowGap: 0 },
});
