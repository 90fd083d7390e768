import { observable, ObservableHint } from "@legendapp/state";
import { Keyboard } from "react-native";
import { common } from "../strings/common";

interface Alternative {
  label: string;
  onPress(): void;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Another way to go on. Choosing it answers no. */
  alternative?: Alternative | Alternative[];
}

export const question$ = observable<Question | undefined>();
let resolveQuestion: ((confirmed: boolean) => void) | undefined;

export function answerQuestion(confirmed: boolean): void {
  resolveQuestion?.(confirmed);
  question$.set(undefined);
}

/** Asks in the app's own dialog, since `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  resolveQuestion?.(false);
  // On a small phone it would cover the dialog's buttons.
  Keyboard.dismiss();
  question$.set(ObservableHint.opaque(question));
  return new Promise((resolve) => (resolveQuestion = resolve));
}

/** Asks which of several things to do. Undefined if the user backs out. */
export async function choose<T>(
  question: Pick<Question, "title" | "message" | "cancelLabel">,
  options: { value: T; label: string }[],
): Promise<T | undefined> {
  let chosen: T | undefined;
  const alternative = options.map(({ value, label }) => ({
    label,
    onPress: () => (chosen = value),
  }));
  await confirm({ ...question, alternative });
  return chosen;
}

export function confirmDelete(name: string, message = common("deleteMessage")): Promise<boolean> {
  return confirm({
    title: common("deleteTitle", { name }),
    message,
    confirmLabel: common("delete"),
    destructive: true,
  });
}
