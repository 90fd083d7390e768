import { type MemberInks, memberInks } from "@nhip/shared/family/colors";
import { useUnistyles } from "react-native-unistyles";

export function useMemberInks(member: { color: string } | undefined): MemberInks {
  return memberInks(member?.color ?? "", useUnistyles().theme.scheme);
}
