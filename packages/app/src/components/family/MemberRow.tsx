import type { FamilyMember } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { ListRow } from "../kit/ListRow";
import { MemberAvatar } from "./MemberAvatar";

export function MemberRow({
  member,
  onPress,
}: {
  member: FamilyMember;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      title={member.name}
      subtitle={member.relation}
      leading={<MemberAvatar member={member} />}
      onPress={onPress}
    />
  );
}
