import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { type Mentionable, mentionChoices, mentionedIds } from "@nhip/shared/work/mentioning";
import type { ChosenFile } from "@nhip/sync/files/taskFiles";
import { useState } from "react";
import { messageOf } from "../../services/toast";
import { attachFiles } from "../files/attach";
import { useKeptDraft } from "../keptDrafts";
import { companyRecords } from "../records";
import { useViewer } from "../session";
import { useMembers } from "./choices";

export interface MessageDraft {
  text: string;
  files: ChosenFile[];
  /** Who the `@name` being typed could be. */
  choices?: Mentionable[];
  /** Why the last try was not sent. What it held is back in the draft. */
  failure?: string;
  setText(text: string): void;
  setFiles(files: ChosenFile[]): void;
  mention(member: Mentionable): void;
  send(): Promise<void>;
}

/** Where an edit ended. Browsers report no selection while someone types, so it is worked out. */
function caretAfter(before: string, after: string): number {
  let same = 0;
  while (
    same < Math.min(before.length, after.length) &&
    before.at(-1 - same) === after.at(-1 - same)
  )
    same++;
  return after.length - same;
}

/** Whoever may edit a task can bring anyone in. Others can name only those already on it. */
function useMentionable(task: Task): Mentionable[] {
  const viewer = useViewer(task.companyId);
  const members = useMembers(task.companyId).filter(({ userId }) => userId !== viewer.userId);
  const onTask = [task.assigneeId, task.creatorId, ...task.participantIds];
  const others = can(viewer, "edit", "tasks", task)
    ? members.filter(({ userId }) => !onTask.includes(userId))
    : [];
  return [...members.filter(({ userId }) => onTask.includes(userId)), ...others];
}

export function useMessageDraft(task: Task): MessageDraft {
  const members = useMentionable(task);
  const [{ text, caret }, setTyped] = useState({ text: "", caret: 0 });
  const [files, setFiles] = useState<ChosenFile[]>([]);
  const [chosen, setChosen] = useState<Mentionable[]>([]);
  const [failure, setFailure] = useState<string>();
  useKeptDraft(
    "comment",
    () => text || undefined,
    (kept) => setTyped({ text: kept, caret: 0 }),
  );
  const begun = mentionChoices(text, caret, members);

  async function send(): Promise<void> {
    setFailure(undefined);
    setTyped({ text: "", caret: 0 });
    setFiles([]);
    let comment: { id: string } | undefined;
    try {
      if (text.trim()) {
        const mentionIds = mentionedIds(text, members, chosen);
        comment = await companyRecords("comments").create({
          companyId: task.companyId,
          taskId: task.id,
          text,
          mentionIds,
        });
      }
      await attachFiles(task, files, comment?.id);
      setChosen([]);
    } catch (error) {
      if (!comment) setTyped((since) => ({ text: text + since.text, caret: 0 }));
      setFiles((since) => [...files, ...since]);
      setFailure(messageOf(error));
    }
  }

  return {
    text,
    files,
    choices: begun?.choices,
    failure,
    setText: (next) => setTyped({ text: next, caret: caretAfter(text, next) }),
    setFiles,
    mention(member) {
      if (!begun) return;
      setTyped({
        text: `${text.slice(0, begun.start)}@${member.name} ${text.slice(caret).trimStart()}`,
        caret: 0,
      });
      setChosen([...chosen, member]);
    },
    send,
  };
}
