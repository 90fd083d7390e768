import type { MemberDay } from "@nhip/shared/family/memberDay";
import type { FamilyMember } from "@nhip/shared/family/records";
import { type Band, type DayAndTime, gridRows, isFree } from "@nhip/shared/family/weekGrid";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useNow, useToday } from "../../../state/clock";
import { formatLunarOf } from "../../../ui/countdown";
import { formatDay, formatTime } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Column } from "../../kit/Layout";
import { ConflictBanners } from "../ConflictBanners";
import { DayHeading } from "../DayHeading";
import { MemberName } from "../MemberName";
import { whyFree } from "../wording";
import { AppointmentBlock } from "./AppointmentBlock";
import { GRID_GAP } from "./blockStyles";
import { Cells } from "./Cells";
import { ExamBlock } from "./ExamBlock";
import { GridRowView } from "./GridRowView";

interface Props {
  band: Band;
  members: readonly FamilyMember[];
  /** Marks neither today nor now, for a picture that is read later. */
  timeless?: boolean;
}

export function BandView(props: Props): ReactNode {
  const today = useToday();
  const hasToday = !props.timeless && props.band.columns.some(({ date }) => date === today);
  return hasToday ? <TickingBand {...props} /> : <BandGrid {...props} />;
}

function TickingBand(props: Props): ReactNode {
  const now = { date: useToday(), time: formatTime(useNow()) };
  return <BandGrid {...props} now={now} />;
}

function BandGrid({ band, members, timeless, now }: Props & { now?: DayAndTime }): ReactNode {
  const { heading, across, columns, width, conflicts } = band;
  return (
    <Column gap={GRID_GAP}>
      {heading && <DayHeading date={heading} timeless={timeless} />}
      <Cells width={width}>
        {columns.map((column) =>
          across === "members" ? (
            <MemberName key={column.member.id} member={column.member} />
          ) : (
            <DayHead key={column.date} column={column} isToday={column.date === now?.date} />
          ),
        )}
      </Cells>
      <Cells width={width}>
        {columns.map((column) => (
          <AllDay key={column.member.id + column.date} column={column} />
        ))}
      </Cells>
      {gridRows(columns, now).map((row) => (
        <GridRowView key={row.key} band={band} row={row} now={now} />
      ))}
      <ConflictBanners
        conflicts={conflicts.filter(({ kind }) => kind === "pickup")}
        members={members}
        dated={across === "days"}
      />
    </Column>
  );
}

function DayHead({
  column: { date },
  isToday,
}: {
  column: MemberDay;
  isToday: boolean;
}): ReactNode {
  return (
    <Column gap={0} style={[styles.dayHead, isToday && styles.today]}>
      <AppText role="heading" variant="strong" tone={isToday ? "onAccent" : "text"} center>
        {formatDay(date, "weekday")}
      </AppText>
      <AppText variant="label" tone={isToday ? "onAccent" : "text"} center>
        {formatDay(date, "short")}
      </AppText>
      <AppText variant="caption" tone={isToday ? "onAccent" : "muted"} center>
        {formatLunarOf(date, "short")}
      </AppText>
    </Column>
  );
}

function AllDay({ column }: { column: MemberDay }): ReactNode {
  return (
    <>
      {(isFree(column) || column.breaks.length > 0) && (
        <AppText variant="caption" tone="muted" center style={styles.free}>
          {whyFree(column)}
        </AppText>
      )}
      {column.exams.map((exam) => (
        <ExamBlock key={exam.id} exam={exam} member={column.member} />
      ))}
      {column.appointments.map((appointment) => (
        <AppointmentBlock key={appointment.id} appointment={appointment} member={column.member} />
      ))}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  dayHead: { marginTop: 8, paddingVertical: 4, borderRadius: 10 },
  today: { backgroundColor: theme.colors.accent },
  free: { padding: 4, overflow: "hidden", borderRadius: 10, backgroundColor: theme.colors.sunken },
}));
