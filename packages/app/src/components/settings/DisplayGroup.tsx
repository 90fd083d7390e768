import { useValue } from "@legendapp/state/react";
import { LANGUAGE_OPTIONS } from "@nhip/shared/locale";
import type { ReactNode } from "react";
import {
  changePreferences,
  currentLocale,
  type Preferences,
  preferences$,
} from "../../state/preferences";
import { useLocalValue } from "../../state/records";
import { api } from "../../state/session";
import { speechLanguage } from "../../state/speechLanguage";
import { t as dictation } from "../../strings/dictation";
import { t } from "../../strings/settings";
import { RowGroup } from "../kit/RowGroup";
import { ChoiceRow } from "./ChoiceRow";

async function changeLanguage(language: Preferences["language"]): Promise<void> {
  await changePreferences({ language });
  // Only for the profile's record: the app itself goes by the device's setting, offline too.
  api()
    .patch("/me", { locale: currentLocale() }, { quiet: true })
    .catch(() => {});
}

export function DisplayGroup(): ReactNode {
  return (
    <RowGroup title={t("display")}>
      <ChoiceRow
        icon="language-outline"
        title={t("language")}
        options={[{ value: "system", label: t("system") }, ...LANGUAGE_OPTIONS]}
        value={useValue(preferences$.language)}
        onChange={changeLanguage}
      />
      <ChoiceRow
        icon="mic-outline"
        title={dictation("spoken")}
        options={[{ value: null, label: dictation("sameAsApp") }, ...LANGUAGE_OPTIONS]}
        value={useLocalValue(speechLanguage).value}
        onChange={speechLanguage.set}
      />
      <ChoiceRow
        icon="moon-outline"
        title={t("theme")}
        options={(["system", "dark", "light"] as const).map((value) => ({
          value,
          label: t(value),
        }))}
        value={useValue(preferences$.theme)}
        onChange={(theme) => changePreferences({ theme })}
      />
      <ChoiceRow
        icon="text-outline"
        title={t("textSize")}
        options={(["normal", "large", "largest"] as const).map((value) => ({
          value,
          label: t(value),
        }))}
        value={useValue(preferences$.textSize)}
        onChange={(textSize) => changePreferences({ textSize })}
      />
    </RowGroup>
  );
}
