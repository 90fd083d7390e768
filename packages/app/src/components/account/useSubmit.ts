import { useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { messageOf } from "../../services/toast";
import type { Form } from "../forms/useRecordForm";

export interface Submission {
  submit(): Promise<void>;
  failure?: string;
}

/** Sends a form from its button or the keyboard's Enter, once at a time, and keeps why it failed. */
export function useSubmit<Typed extends FieldValues, Valid>(
  form: Form<Typed, Valid>,
  send: (values: Valid) => Promise<unknown>,
): Submission {
  const [failure, setFailure] = useState<string>();
  const running = useRef<Promise<void>>(undefined);

  function submit(): Promise<void> {
    setFailure(undefined);
    running.current =
      running.current ??
      form
        .handleSubmit(send)()
        .then(
          () => undefined,
          (error: unknown) => setFailure(messageOf(error)),
        )
        .finally(() => (running.current = undefined));
    return running.current;
  }
  return { submit, failure };
}
