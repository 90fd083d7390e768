import type { Family } from "@nhip/shared/family/memberDay";
import type { ReactNode } from "react";
import { chosenMemberId$, useChosenMember } from "../../state/family/view";
import { common } from "../../strings/common";
import { givenName } from "../kit/Avatar";
import { Chip } from "../kit/Chip";
import { Strip } from "../kit/Strip";
import { MemberChip } from "./MemberChip";

/** Given names, so that three children fit, where each is plainly a name and no two are alike. */
function shortNames({ members }: Family): string[] | undefined {
  const names = members.map(({ name }) => givenName(name));
  const arePlain = names.every((name) => name !== name.toLowerCase());
  return arePlain && names.length > 1 && new Set(names).size === names.length ? names : undefined;
}

export function MemberFilter({ family }: { family: Family }): ReactNode {
  const chosen = useChosenMember(family);
  if (family.members.length === 0) return null;
  const labels = shortNames(family);
  return (
    <Strip>
      <Chip label={common("all")} selected={!chosen} onPress={() => chosenMemberId$.set(null)} />
      {family.members.map((member, index) => (
        <MemberChip
          key={member.id}
          member={member}
          label={labels?.[index]}
          selected={member === chosen}
          onPress={() => chosenMemberId$.set(member === chosen ? null : member.id)}
        />
      ))}
    </Strip>
  );
}
