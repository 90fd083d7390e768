import { isHeld } from "@nhip/shared/family/lessons";
import type { FamilyMember } from "@nhip/shared/family/records";
import { lessonKey, type Run } from "@nhip/shared/family/runs";
import { type ReactNode, useState } from "react";
import type { ViewProps } from "react-native";
import { openLesson } from "../../services/family/links";
import { changeLessons } from "../../state/family/edits";
import { t } from "../../strings/family";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";
import { Button } from "../kit/Button";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";
import { Tap } from "../kit/Tap";
import { PickupChoice } from "./PickupChoice";
import { formatSpan, lessonTag } from "./wording";

interface Props {
  run: Run;
  member: FamilyMember;
  style: ViewProps["style"];
  children: ReactNode;
}

/** Opens a run's one lesson, or lists its several, whose own lines are too thin for a thumb. */
export function RunTap({ run, member, style, children }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const [first, second] = run.lessons;
  const title = joinFacts(member.name, formatDay(first.date, "withWeekday"));
  const subjects = run.lessons.map((lesson) =>
    joinFacts(lesson.session.subject, lessonTag(lesson)),
  );
  const held = run.lessons.filter(isHeld);
  const cancelled = run.lessons.filter(({ state }) => state === "cancelled");

  function changeAll(...change: Parameters<typeof changeLessons>): Promise<void> {
    setOpen(false);
    return changeLessons(...change);
  }

  return (
    <>
      <Tap
        aria-label={joinFacts(
          title,
          formatSpan(run),
          subjects.join(", "),
          run.place,
          run.collector,
        )}
        onPress={() => (second ? setOpen(true) : openLesson(first))}
        style={style}
      >
        {children}
      </Tap>
      {open && (
        <Sheet open onClose={() => setOpen(false)} title={title}>
          {held[0] && <PickupChoice lesson={held[0]} />}
          <RowGroup footer={run.place ?? undefined}>
            {run.lessons.map((lesson) => (
              <ListRow
                key={lessonKey(lesson)}
                title={lesson.session.subject}
                subtitle={joinFacts(formatSpan(lesson), lessonTag(lesson), lesson.session.teacher)}
                onPress={() => {
                  setOpen(false);
                  openLesson(lesson);
                }}
              />
            ))}
          </RowGroup>
          {held.length > 0 && (
            <Button
              look="soft"
              icon="close-circle-outline"
              label={t("cancelRun")}
              onPress={() => changeAll(held, "cancelled")}
            />
          )}
          {cancelled.length > 0 && (
            <Button
              look="quiet"
              icon="arrow-undo-outline"
              label={t("restoreRun")}
              onPress={() => changeAll(cancelled, "usual")}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
