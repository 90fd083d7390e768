import type { FamilyMember } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { TextVariant } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Row } from "../kit/Layout";
import { MemberAvatar } from "./MemberAvatar";
import { useMemberInks } from "./useMemberInks";

interface Props {
  member: FamilyMember;
  variant?: Extract<TextVariant, "label" | "strong">;
}

export function MemberName({ member, variant = "label" }: Props): ReactNode {
  const { ink } = useMemberInks(member);
  return (
    <Row gap={variant === "label" ? 4 : 8} style={styles.row}>
      <MemberAvatar member={member} size={variant === "label" ? 22 : 30} />
      <AppText variant={variant} numberOfLines={2} style={styles.name(ink)}>
        {member.name}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  name: (color: string) => ({ color }),
});
