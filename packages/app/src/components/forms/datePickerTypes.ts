import type { ReactNode } from "react";

export interface DatePickerProps {
  /** A date is `YYYY-MM-DD`, and a time `HH:mm`. */
  mode: "date" | "time";
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  /** What the user presses to open the system's picker. */
  children: ReactNode;
}
