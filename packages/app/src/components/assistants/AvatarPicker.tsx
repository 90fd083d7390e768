import { type Domain, PRESET_AVATARS, type PresetAvatar } from "@nhip/shared/assistants/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { pickSquarePhoto } from "../../services/photos";
import { changeAssistant, photos, useAssistant } from "../../state/assistants/settings";
import { useLocalValue } from "../../state/records";
import { t } from "../../strings/assistants";
import { Field } from "../forms/Field";
import { Button } from "../kit/Button";
import { Row } from "../kit/Layout";
import { Tap } from "../kit/Tap";
import { PresetPicture } from "./PresetPicture";

export function AvatarPicker({ domain }: { domain: Domain }): ReactNode {
  const { avatar } = useAssistant(domain);
  const chosen = useLocalValue(photos[domain]).value ? undefined : avatar;

  async function choosePreset(preset: PresetAvatar): Promise<void> {
    await changeAssistant(domain, { avatar: preset });
    await photos[domain].set(null);
  }
  async function choosePhoto(): Promise<void> {
    const photo = await pickSquarePhoto();
    if (photo) await photos[domain].set(photo);
  }

  return (
    <Field label={t("avatar")} hint={t("photoHint")}>
      <Row wrap role="radiogroup" aria-label={t("avatar")} gap={0}>
        {PRESET_AVATARS.map((preset) => (
          <Tap
            key={preset}
            role="radio"
            aria-label={t(preset)}
            aria-checked={preset === chosen}
            onPress={() => choosePreset(preset)}
            style={[styles.choice, preset === chosen && styles.chosen]}
          >
            <PresetPicture preset={preset} size={48} />
          </Tap>
        ))}
      </Row>
      <Button look="soft" icon="image-outline" label={t("usePhoto")} onPress={choosePhoto} />
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  choice: {
    width: "25%",
    paddingVertical: 6,
    alignItems: "center",
    borderRadius: theme.radius.card,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accentSoft },
}));
