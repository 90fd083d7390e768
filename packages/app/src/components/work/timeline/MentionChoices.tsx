import type { Mentionable } from "@nhip/shared/work/mentioning";
import type { ReactNode } from "react";
import { Avatar } from "../../kit/Avatar";
import { Chip } from "../../kit/Chip";
import { Strip } from "../../kit/Strip";

/** More are found by typing more of the name. */
const SHOWN = 12;

interface Props {
  choices: readonly Mentionable[];
  onChoose: (member: Mentionable) => void;
}

export function MentionChoices({ choices, onChoose }: Props): ReactNode {
  return (
    <Strip>
      {choices.slice(0, SHOWN).map((member) => (
        <Chip
          key={member.userId}
          label={member.name}
          leading={<Avatar name={member.name} size={24} />}
          onPress={() => onChoose(member)}
        />
      ))}
    </Strip>
  );
}
