import type { FamilyMember } from "@nhip/shared/family/records";
import { lessonKey, type Run } from "@nhip/shared/family/runs";
import { type ReactNode, useState } from "react";
import type { ViewProps } from "react-native";
import { openLesson } from "../../services/family/links";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";
import { Tap } from "../kit/Tap";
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
        </Sheet>
      )}
    </>
  );
}
