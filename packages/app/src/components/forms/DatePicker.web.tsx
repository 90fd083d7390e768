import type { CSSProperties, ReactNode } from "react";
import { View } from "react-native";
import type { DatePickerProps } from "./datePickerTypes";

/** The browser's input lies unseen on top, since it would spell the date in the browser's language. */
export function DatePicker({ mode, label, value, onChange, children }: DatePickerProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        max={mode === "date" ? "9999-12-31" : undefined}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={OVERLAY}
      />
    </View>
  );
}

const OVERLAY: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};
