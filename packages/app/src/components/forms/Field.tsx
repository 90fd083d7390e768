import type { ReactNode } from "react";
import { AppText } from "../kit/AppText";
import { Column } from "../kit/Layout";
import { firstMessage } from "./firstMessage";

interface Props {
  label: string;
  hint?: string;
  /** A field's error, as the form gives it. */
  error?: unknown;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  const message = firstMessage(error);
  return (
    <Column gap={4}>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      {children}
      {message ? (
        <AppText role="alert" aria-label={`${label}: ${message}`} variant="small" tone="danger">
          {message}
        </AppText>
      ) : hint ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
