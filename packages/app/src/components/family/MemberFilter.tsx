import type { Family } from "@nhip/shared/family/memberDay";
import type { ReactNode } from "react";
import { chosenMemberId$, useChosenMember } from "../../state/family/view";
import { common } from "../../strings/common";
import { Chip } from "../kit/Chip";
import { Strip } from "../kit/Strip";
import { MemberChip } from "./MemberChip";

export function MemberFilter({ family }: { family: Family }): ReactNode {
  const chosen = useChosenMember(family);
  if (family.members.length === 0) return null;
  return (
    <Strip>
      <Chip label={common("all")} selected={!chosen} onPress={() => chosenMemberId$.set(null)} />
      {family.members.map((member) => (
        <MemberChip
          key={member.id}
          member={member}
          selected={member === chosen}
          onPress={() => chosenMemberId$.set(member === chosen ? null : member.id)}
        />
      ))}
    </Strip>
  );
}
