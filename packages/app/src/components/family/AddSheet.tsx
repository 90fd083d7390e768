import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { common } from "../../strings/common";
import { t } from "../../strings/family";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";

const CHOICES = [
  {
    title: "pasteTimetable",
    hint: "pasteTimetableHint",
    icon: "clipboard-outline",
    href: "/family/periods?paste=1",
  },
  {
    title: "fillTimetable",
    hint: "fillTimetableHint",
    icon: "grid-outline",
    href: "/family/periods",
  },
  { title: "addClass", hint: "addClassHint", icon: "book-outline", href: "/family/class/edit" },
  {
    title: "addAppointment",
    hint: "addAppointmentHint",
    icon: "calendar-outline",
    href: "/family/appointment/edit",
  },
  { title: "addExam", icon: "timer-outline", href: "/family/exam/edit" },
  {
    title: "addExamWeek",
    hint: "addExamWeekHint",
    icon: "list-outline",
    href: "/family/exam/week",
  },
  { title: "addBreak", hint: "addBreakHint", icon: "sunny-outline", href: "/family/break" },
  { title: "addMember", icon: "person-add-outline", href: "/family/member/edit" },
] as const;

export function AddSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  function go(href: Href): void {
    onClose();
    router.push(href);
  }
  return (
    <Sheet open={open} onClose={onClose} title={common("add")}>
      <RowGroup>
        {CHOICES.map((choice) => (
          <ListRow
            key={choice.href}
            icon={choice.icon}
            title={t(choice.title)}
            subtitle={"hint" in choice ? t(choice.hint) : undefined}
            onPress={() => go(choice.href)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
