import { type ReactNode, useEffect, useState } from "react";
import { messageOf } from "../../../services/toast";
import { useKeptDraft } from "../../../state/keptDrafts";
import { AppText } from "../../kit/AppText";
import type { IconName } from "../../kit/Icon";
import { IconButton } from "../../kit/IconButton";
import { Input } from "../../kit/Input";
import { Column, Row } from "../../kit/Layout";

interface Props {
  label: string;
  button: { icon: IconName; label: string };
  multiline?: boolean;
  /** If it fails, the reason is shown and the text comes back. */
  onAdd: (text: string) => Promise<unknown>;
  onHasDraft: (hasDraft: boolean) => void;
}

/** One box and its button, for adding to a list. */
export function Composer({ label, button, multiline, onAdd, onHasDraft }: Props): ReactNode {
  const [text, setText] = useState("");
  const [failure, setFailure] = useState<string>();
  const hasDraft = text.trim() !== "";
  useKeptDraft(label, () => text || undefined, setText);
  useEffect(() => onHasDraft(hasDraft), [hasDraft, onHasDraft]);

  async function add(): Promise<void> {
    if (!hasDraft) return;
    setFailure(undefined);
    setText("");
    await onAdd(text).catch((error: unknown) => {
      setText((typedSince) => text + typedSince);
      setFailure(messageOf(error));
    });
  }

  return (
    <Column gap={4}>
      <Row gap={0}>
        <Column grow>
          <Input
            label={label}
            placeholder={label}
            kind={multiline ? "multiline" : "text"}
            value={text}
            onChange={setText}
            invalid={failure !== undefined}
            blurOnSubmit={false}
            onSubmitEditing={multiline ? undefined : add}
          />
        </Column>
        <IconButton {...button} tone="accent" disabled={!hasDraft} onPress={add} />
      </Row>
      {failure ? (
        <AppText role="alert" variant="small" tone="danger">
          {failure}
        </AppText>
      ) : null}
    </Column>
  );
}
