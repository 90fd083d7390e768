import { MEMBER_COLORS } from "@nhip/shared/family/colors";
import type { FamilyMember } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { formText } from "../../../strings/familyForms";
import { Field } from "../../forms/Field";
import { Row } from "../../kit/Layout";
import { Tap } from "../../kit/Tap";
import { MemberAvatar } from "../MemberAvatar";

interface Props {
  name: string;
  value: string;
  onChange: (color: string) => void;
  others: readonly FamilyMember[];
}

/** A colour that is taken shows its owner's initial. */
export function ColorField({ name, value, onChange, others }: Props): ReactNode {
  return (
    <Field label={formText("color")}>
      <Row wrap gap={6} role="radiogroup" aria-label={formText("color")}>
        {MEMBER_COLORS.map(({ name: colorName, light: { ink } }) => {
          const owner = others.find(({ color }) => color === ink);
          const color = formText(colorName);
          const isChosen = ink === value;
          return (
            <Tap
              key={ink}
              role="radio"
              aria-checked={isChosen}
              aria-label={owner ? formText("colorTaken", { color, name: owner.name }) : color}
              onPress={() => onChange(ink)}
              style={[styles.swatch, isChosen && styles.chosen]}
            >
              <MemberAvatar
                member={{ name: isChosen ? name : (owner?.name ?? ""), color: ink }}
                size={44}
              />
            </Tap>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  swatch: {
    padding: 3,
    borderRadius: theme.radius.pill,
    borderWidth: 3,
    borderColor: "transparent",
  },
  chosen: { borderColor: theme.colors.text },
}));
