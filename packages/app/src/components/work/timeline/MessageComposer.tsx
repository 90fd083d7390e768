import type { Task } from "@nhip/shared/records/task";
import { type ReactNode, useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { useMessageDraft } from "../../../state/work/useMessageDraft";
import { t as fileWords } from "../../../strings/files";
import { t } from "../../../strings/timeline";
import { ChosenFiles } from "../../files/ChosenFiles";
import { SOURCE_ICONS, useChoosing } from "../../files/useChoosing";
import { Banner } from "../../kit/Banner";
import { ComposerCard, ComposerInput, SendButton } from "../../kit/ComposerCard";
import { DictationButton } from "../../kit/DictationButton";
import { IconButton } from "../../kit/IconButton";
import { Column, Row } from "../../kit/Layout";
import { MentionChoices } from "./MentionChoices";

interface Props {
  task: Task;
  /** The task was deleted, or taken from the user, while they typed. */
  isGone: boolean;
  onHasDraft: (hasDraft: boolean) => void;
  onSent: () => void;
}

/** It keeps the draft to itself, so that a key redraws nothing else. */
export function MessageComposer({ task, isGone, onHasDraft, onSent }: Props): ReactNode {
  const draft = useMessageDraft(task);
  const { text, files, choices, failure } = draft;
  const choice = { files, onChange: draft.setFiles };
  const { isPreparing, choose } = useChoosing(choice);
  const input = useRef<TextInput>(null);
  const focus = (): void => input.current?.focus();
  const hasDraft = text.trim() !== "" || files.length > 0;
  useEffect(() => onHasDraft(hasDraft || isPreparing), [hasDraft, isPreparing, onHasDraft]);

  return (
    <ComposerCard
      above={
        <>
          {isGone && <Banner text={t("gone")} />}
          {failure ? <Banner tone="danger" text={failure} /> : null}
          {choices && (
            <MentionChoices
              companyId={task.companyId}
              choices={choices}
              onChoose={(member) => {
                draft.mention(member);
                focus();
              }}
            />
          )}
        </>
      }
    >
      <ChosenFiles {...choice} isPreparing={isPreparing} />
      <ComposerInput
        ref={input}
        aria-label={t("newComment")}
        placeholder={t("placeholder")}
        value={text}
        onChangeText={draft.setText}
      />
      <Row gap={0}>
        {SOURCE_ICONS.map(([source, icon]) => (
          <IconButton
            key={source}
            icon={icon}
            tone="muted"
            label={fileWords(source)}
            onPress={() => choose(source)}
          />
        ))}
        <Column grow />
        <DictationButton value={text} onChange={draft.setText} onFallBackToTyping={focus} />
        <SendButton
          label={t("send")}
          disabled={!hasDraft || isPreparing || isGone}
          onPress={() => draft.send().then(onSent)}
        />
      </Row>
    </ComposerCard>
  );
}
