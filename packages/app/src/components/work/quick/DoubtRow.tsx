import type { Day } from "@nhip/shared/days";
import type { Choices, Doubt } from "@nhip/shared/work/quick/types";
import type { ReactNode } from "react";
import { useMemberChoice } from "../../../state/work/memberChoices";
import { t } from "../../../strings/quick";
import { formatNearDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Chip } from "../../kit/Chip";
import { Row } from "../../kit/Layout";

interface Props {
  doubt: Doubt;
  today: Day;
  onChoose: (choice: Choices) => void;
}

/** A question about some words of a line, with a chip for each answer. */
export function DoubtRow({ doubt, today, onChoose }: Props): ReactNode {
  const choiceOf = useMemberChoice();
  const { words, reason, userIds = [], day } = doubt;
  return (
    <>
      <AppText variant="small" tone="warning">
        {t(reason, { words })}
      </AppText>
      <Row wrap style={{ rowGap: 0 }}>
        {userIds.map((assigneeId) => (
          <Chip
            key={assigneeId}
            icon="person-outline"
            label={choiceOf(assigneeId).label}
            onPress={() => onChoose({ assigneeId })}
          />
        ))}
        {day && (
          <Chip
            icon="calendar-outline"
            label={formatNearDay(day, today)}
            onPress={() => onChoose({ due: day })}
          />
        )}
      </Row>
    </>
  );
}
