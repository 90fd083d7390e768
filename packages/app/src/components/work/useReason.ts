import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { LIMITS } from "@nhip/shared/api/limits";
import { useState } from "react";
import { useKeptDraft } from "../../state/keptDrafts";
import { useUser } from "../../state/session";
import { t } from "../../strings/workReview";

/** A sheet can be swiped away by accident, so its words wait here until it is opened again. */
const drafts$ = observable<Record<string, string | undefined>>({});

/** Whatever waits in the sheets of a task. */
export function useUnsentWords(taskId: string | undefined): string {
  const prefix = `${useUser().id}/${taskId}/`;
  return useValue(() =>
    Object.entries(drafts$.get())
      .flatMap(([key, words]) => (key.startsWith(prefix) && words?.trim()) || [])
      .join("\n\n"),
  );
}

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
  const [value, setValue] = useState(() => drafts$.peek()[key] ?? "");
  const [hasTried, setHasTried] = useState(false);
  const isMissing = isNeeded && value.trim() === "";
  const invalid = hasTried && isMissing;

  function onChange(typed: string): void {
    drafts$[key]!.set(typed);
    setValue(typed);
  }
  useKeptDraft(purpose, () => value || undefined, onChange);

  return {
    input: { kind: "multiline", value, onChange, maxLength: LIMITS.reason, invalid },
    error: invalid ? t("reasonMissing") : undefined,
    async submit(save) {
      setHasTried(true);
      if (isMissing) return;
      await save(value.trim() || null);
      drafts$[key]!.delete();
    },
  };
}
