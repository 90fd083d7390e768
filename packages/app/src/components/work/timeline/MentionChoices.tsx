import type { Mentionable } from "@nhip/shared/work/mentioning";
import type { ReactNode } from "react";
import { useMemberChoice } from "../../../state/work/memberChoices";
import { Avatar } from "../../kit/Avatar";
import { Chip } from "../../kit/Chip";
import { Strip } from "../../kit/Strip";

/** More are found by typing more of the name. */
const SHOWN = 12;

interface Props {
  companyId: string;
  choices: readonly Mentionable[];
  onChoose: (member: Mentionable) => void;
}

export function MentionChoices({ companyId, choices, onChoose }: Props): ReactNode {
  const choiceOf = useMemberChoice(companyId);
  return (
    <Strip>
      {choices.slice(0, SHOWN).map((member) => (
        <Chip
          key={member.userId}
          label={choiceOf(member.userId).label}
          leading={<Avatar name={member.name} size={24} />}
          onPress={() => onChoose(member)}
        />
      ))}
    </Strip>
  );
}
