import type { ReactNode } from "react";
import { EventCountdown, useComingEvents } from "../events/EventCountdown";
import { ExamCountdown, useNextExams } from "../family/ExamCountdown";
import { Strip } from "../kit/Strip";

export function Countdowns(): ReactNode {
  const exams = useNextExams();
  const events = useComingEvents();
  if (exams.length + events.length === 0) return null;
  return (
    <Strip>
      {[...events, ...exams]
        .sort((a, b) => a.date.localeCompare(b.date))
        .map((each) =>
          "event" in each ? (
            <EventCountdown key={each.event.id} {...each} />
          ) : (
            <ExamCountdown key={each.id} exam={each} />
          ),
        )}
    </Strip>
  );
}
