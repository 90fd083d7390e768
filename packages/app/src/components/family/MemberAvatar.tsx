import type { FamilyMember } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { Avatar } from "../kit/Avatar";
import { useMemberInks } from "./useMemberInks";

interface Props {
  member: Pick<FamilyMember, "name" | "color">;
  size?: number;
  faded?: boolean;
}

/** A member's colour with their initial, so that colour is never the only sign. */
export function MemberAvatar({ member, size, faded }: Props): ReactNode {
  const { colors } = useUnistyles().theme;
  const { ink } = useMemberInks(member);
  return (
    <Avatar
      name={member.name}
      size={size}
      colors={{ ground: faded ? colors.muted : ink, ink: colors.onAccent }}
    />
  );
}
