import { groupOf } from "@nhip/shared/family/classEdits";
import { fallsOn, lessonsOn } from "@nhip/shared/family/lessons";
import type { Family } from "@nhip/shared/family/memberDay";
import { weeklyStay } from "@nhip/shared/family/pickups";
import type { ClassSession } from "@nhip/shared/family/records";
import { day } from "@nhip/shared/fields";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LessonActions } from "../../components/family/LessonActions";
import { MemberName } from "../../components/family/MemberName";
import { PickupChoice } from "../../components/family/PickupChoice";
import { WithFamily } from "../../components/family/WithFamily";
import { formatChange, formatSchedule, formatTerm } from "../../components/family/wording";
import { ListRow } from "../../components/kit/ListRow";
import { RowGroup } from "../../components/kit/RowGroup";
import { DetailScreen } from "../../components/records/DetailScreen";
import { Facts } from "../../components/records/Facts";
import { useToday } from "../../state/clock";
import { classes } from "../../state/family/records";
import { t } from "../../strings/family";
import { formatDay } from "../../ui/format";

export function ClassDetail(): ReactNode {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  return (
    <WithFamily>
      {(family) => {
        const session = family.classes.find((each) => each.id === id);
        return (
          session && <Class session={session} family={family} date={day.safeParse(date).data} />
        );
      }}
    </WithFamily>
  );
}

interface Props {
  session: ClassSession;
  family: Family;
  /** The lesson that was tapped. */
  date?: string;
}

function Class({ session, family, date }: Props): ReactNode {
  const today = useToday();
  const group = groupOf(family.classes, session);
  const member = family.members.find(({ id }) => id === session.memberId);
  const changes = group
    .flatMap(({ id, changes: own }) => own.map((change) => ({ id, ...change })))
    .filter((change) => change.date !== date && (change.movedTo ?? change).date >= today)
    .sort((a, b) => a.date.localeCompare(b.date));
  const heldOn = session.changes.find((change) => change.date === date)?.movedTo?.date ?? date;
  const lesson = heldOn
    ? lessonsOn(family, heldOn).find(
        (each) => each.session.id === session.id && each.usualDate === date,
      )
    : undefined;
  return (
    <DetailScreen
      title={session.subject}
      subtitle={t(session.onlyOn ? "oneOff" : session.kind)}
      guide="family-timetable"
      onEdit={() => router.push(`/family/class/edit?id=${session.id}`)}
      onDelete={() => classes.removeMany(group.map(({ id }) => id))}
      deleteMessage={session.onlyOn ? undefined : t("deleteClassMessage")}
    >
      {member && <MemberName member={member} variant="strong" />}
      <Facts
        facts={[
          [t("when"), formatSchedule(session, group)],
          [t("place"), session.place],
          [t("teacher"), session.teacher],
          [t("collector"), lesson ? null : weeklyStay(family.classes, session).collector],
          [t("schoolTerm"), (session.termStart ?? session.termEnd) && formatTerm(session)],
        ]}
      />
      {lesson && <PickupChoice lesson={lesson} />}
      {date && fallsOn(session, date) && <LessonActions session={session} date={date} />}
      <RowGroup title={t("changedLessons")}>
        {changes.map((change) => (
          <ListRow
            key={change.date}
            title={formatDay(change.date, "withWeekday")}
            subtitle={formatChange(change)}
            onPress={() => router.setParams({ id: change.id, date: change.date })}
          />
        ))}
      </RowGroup>
    </DetailScreen>
  );
}
