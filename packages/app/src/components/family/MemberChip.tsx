import type { FamilyMember } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Tap } from "../kit/Tap";
import { MemberAvatar } from "./MemberAvatar";
import { useMemberInks } from "./useMemberInks";

interface Props {
  member: FamilyMember;
  label?: string;
  selected: boolean;
  onPress: () => void;
}

/** A chip that takes the member's colour when it is on. */
export function MemberChip({ member, label = member.name, selected, onPress }: Props): ReactNode {
  const { ink, soft } = useMemberInks(member);
  return (
    <Tap
      role="checkbox"
      aria-checked={selected}
      aria-label={member.name}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected(ink, soft)]}>
        <MemberAvatar member={member} size={26} />
        <AppText variant="small" numberOfLines={1} style={selected && styles.name(ink)}>
          {label}
        </AppText>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: 240, justifyContent: "center" },
  pill: {
    minHeight: 36,
    paddingLeft: 4,
    paddingRight: 12,
    gap: 6,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: (ink: string, soft: string) => ({ borderColor: ink, backgroundColor: soft }),
  name: (ink: string) => ({ color: ink, fontWeight: "600" }),
}));
