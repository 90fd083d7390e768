import { useValue } from "@legendapp/state/react";
import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import { holdUpReason } from "@nhip/shared/work/holdUps";
import { currentOccurrence } from "@nhip/shared/work/placement";
import type { Occurrence } from "@nhip/shared/work/repeats";
import { isEvent, isOpen, isOverdue } from "@nhip/shared/work/rules";
import { dayIn } from "@nhip/shared/work/when";
import { Fragment, type ReactNode } from "react";
import { PixelRatio, View } from "react-native";
import { preferences$ } from "../../state/preferences";
import { serverNow$ } from "../../state/serverClock";
import { useUser } from "../../state/session";
import { useNames } from "../../state/work/names";
import { useCompanyDay } from "../../state/work/time";
import { t } from "../../strings/work";
import { formatNearDay } from "../../ui/format";
import { AppText, type Tone } from "../kit/AppText";
import { Icon, type IconName } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { UnsentMark } from "../sync/UnsentMark";
import { type StatusMark, useStatusMarks } from "./StatusBadges";
import { datesText } from "./whenText";

export interface TaskSummaryProps {
  task: Task;
  /** Which of a repeating meeting's dates to show. The default is the next. */
  occurrence?: Occurrence;
  /** One more fact. */
  note?: string;
  /** What the heading above says already: a state, "today", or whichever group of the list the task is in. */
  under?: StatusMark["word"] | "group" | "today";
  /** The day that the heading above names. */
  day?: Day;
  showsCompany?: boolean;
  showsReason?: boolean;
}

const GROUP_WORDS: StatusMark["word"][] = ["overdue", "waiting", "done"];

/** What a task's card says. Its facts keep to one line only in Work's list, at the usual text size. */
export function TaskSummary({ task, occurrence, under, ...shown }: TaskSummaryProps): ReactNode {
  const { memberName, projectName, companyName } = useNames();
  const isMine = useUser().id === task.assigneeId;
  const { today, timeZone } = useCompanyDay(task.companyId);
  const overdue = useValue(() => isOverdue(task, serverNow$.get(), timeZone));
  const isUsualText =
    useValue(preferences$.textSize) === "normal" && PixelRatio.getFontScale() <= 1;
  const statusMarks = useStatusMarks(task);
  const marks: StatusMark[] = overdue ? [{ word: "overdue", tone: "danger" }] : [];
  marks.push(...statusMarks);
  const said = under === "group" ? GROUP_WORDS : [under];
  const isUnderToday =
    (under === "group" || under === "today") && isOpen(task) && !overdue && !task.handedInAt;
  const dates = occurrence ?? currentOccurrence(task, today, timeZone);
  const when =
    under === "done" && task.completedAt
      ? formatNearDay(dayIn(task.completedAt, timeZone), today)
      : dates && datesText(task, dates, today, timeZone, isUnderToday ? today : shown.day);
  const reason = shown.showsReason && holdUpReason(task);
  // Room is made for the company by leaving out the project, since half a name would mislead.
  const isTerse = under === "group" && isUsualText;
  const facts = [
    ...marks
      .filter(({ word }) => !said.includes(word))
      .map(({ word, tone }) => ({ text: t(word), tone })),
    { text: when, tone: overdue ? ("danger" as const) : undefined },
    ...[
      !isMine && memberName(task.assigneeId),
      isEvent(task) && task.location,
      shown.showsCompany && companyName(task.companyId),
      shown.note,
      !(isTerse && shown.showsCompany) && projectName(task.projectId),
    ].map((text) => ({ text, tone: undefined })),
  ].filter(({ text }) => text);

  return (
    <Column gap={0} grow>
      <Row gap={6}>
        <AppText tone={isOpen(task) ? "text" : "muted"} grow>
          {task.title}
        </AppText>
        <UnsentMark id={task.id} />
        {task.repeat && <Mark icon="repeat" tone="muted" label={t("repeats")} />}
        {task.important && <Mark icon="star" tone="warning" label={t("important")} />}
      </Row>
      {facts.length > 0 && (
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={isTerse && !shown.showsCompany ? 1 : undefined}
        >
          {facts.map(({ text, tone }, index) => (
            <Fragment key={index}>
              {index > 0 && " · "}
              {tone ? (
                <AppText variant="label" tone={tone}>
                  {text}
                </AppText>
              ) : (
                text
              )}
            </Fragment>
          ))}
        </AppText>
      )}
      {reason ? <AppText variant="small">“{reason}”</AppText> : null}
    </Column>
  );
}

function Mark({ icon, tone, label }: { icon: IconName; tone: Tone; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={17} tone={tone} />
    </View>
  );
}
