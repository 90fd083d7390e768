import { LIMITS } from "@nhip/shared/api/limits";
import { useState } from "react";
import { useUser } from "../../state/session";
import { t } from "../../strings/workReview";

/** A sheet can be swiped away by accident, so its words wait here until it is opened again. */
const drafts = new Map<string, string>();

export interface Reason {
  input: {
    kind: "multiline";
    value: string;
    onChange(value: string): void;
    maxLength: number;
    invalid: boolean;
  };
  error?: string;
  /** Runs `save` with the words, unless they are needed and missing. */
  submit(save: (reason: string | null) => Promise<unknown>): Promise<void>;
}

export function useReason(purpose: string, isNeeded: boolean): Reason {
  const key = `${useUser().id}/${purpose}`;
  const [value, setValue] = useState(() => drafts.get(key) ?? "");
  const [hasTried, setHasTried] = useState(false);
  const isMissing = isNeeded && value.trim() === "";
  const invalid = hasTried && isMissing;

  function onChange(typed: string): void {
    drafts.set(key, typed);
    setValue(typed);
  }

  return {
    input: { kind: "multiline", value, onChange, maxLength: LIMITS.reason, invalid },
    error: invalid ? t("reasonMissing") : undefined,
    async submit(save) {
      setHasTried(true);
      if (isMissing) return;
      await save(value.trim() || null);
      drafts.delete(key);
    },
  };
}
