import type { ReactNode } from "react";
import { UpcomingEventCards, useComingEvents } from "../events/UpcomingEventCards";
import { ExamCountdownCards, useNextExams } from "../family/ExamCountdownCards";
import { Strip } from "../kit/Strip";

export function Countdowns(): ReactNode {
  const exams = useNextExams();
  const events = useComingEvents();
  if (exams.length + events.length === 0) return null;
  return (
    <Strip>
      <ExamCountdownCards />
      <UpcomingEventCards />
    </Strip>
  );
}
