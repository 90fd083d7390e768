import type { Day } from "@nhip/shared/days";
import type { ClassSession } from "@nhip/shared/family/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { changeLessons } from "../../state/family/edits";
import { t } from "../../strings/family";
import { formatDay } from "../../ui/format";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { formatChange } from "./wording";

/** What can happen to one lesson, leaving the class's other weeks as they are. */
export function LessonActions({ session, date }: { session: ClassSession; date: Day }): ReactNode {
  const change = session.changes.find((each) => each.date === date);
  const isCancelled = change?.movedTo === null;
  return (
    <RowGroup title={formatDay(date, "long")}>
      {change && (
        <ListRow icon="information-circle-outline" tone="warning" title={formatChange(change)} />
      )}
      {change && (
        <ListRow
          icon="arrow-undo-outline"
          title={t("restoreLesson")}
          onPress={() => changeLessons([{ session, usualDate: date }], "usual")}
        />
      )}
      {!isCancelled && (
        <ListRow
          icon="close-circle-outline"
          title={t("cancelLesson")}
          onPress={() => changeLessons([{ session, usualDate: date }], "cancelled")}
        />
      )}
      <ListRow
        icon="arrow-redo-outline"
        title={t("moveLesson")}
        onPress={() => router.push(`/family/class/move?id=${session.id}&date=${date}`)}
      />
      <ListRow
        icon="add-circle-outline"
        title={t("addMakeUp")}
        onPress={() => router.push(`/family/class/edit?makeUpFor=${session.id}`)}
      />
    </RowGroup>
  );
}
