import { deviceDay } from "@nhip/shared/days";
import SystemPicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { currentLocale } from "../../state/preferences";
import { common } from "../../strings/common";
import { formatTime } from "../../ui/format";
import { Button } from "../kit/Button";
import { Sheet } from "../kit/Sheet";
import { Tap } from "../kit/Tap";
import type { DatePickerProps } from "./datePickerTypes";

export function DatePicker({ mode, label, value, onChange, children }: DatePickerProps): ReactNode {
  const [draft, setDraft] = useState<Date>();
  const commit = (date: Date): void =>
    onChange(mode === "date" ? deviceDay(date) : formatTime(date));

  function open(): void {
    Keyboard.dismiss();
    const start = value
      ? parseISO(mode === "date" ? `${value}T12:00` : `2000-01-01T${value}`)
      : new Date();
    if (Platform.OS !== "android") return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (_event, date) => commit(date),
    });
  }

  return (
    <>
      <Tap aria-label={label} accessibilityValue={{ text: value ?? undefined }} onPress={open}>
        {children}
      </Tap>
      {draft && (
        <Sheet open ownsDrags title={label} onClose={() => setDraft(undefined)}>
          <SystemPicker
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            locale={currentLocale() === "vi" ? "vi-VN" : "en-GB"}
            value={draft}
            style={CENTRED}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <Button
            label={common("done")}
            onPress={() => {
              commit(draft);
              setDraft(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const CENTRED = { alignSelf: "center" } as const;
