import { findMentions } from "@nhip/shared/reading/namesInText";
import { isPhoto } from "@nhip/shared/records/attachment";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import type { Message } from "@nhip/shared/work/timeline";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { confirm } from "../../../state/confirm";
import { companyRecords } from "../../../state/records";
import { useViewer } from "../../../state/session";
import type { Names } from "../../../state/work/names";
import { common } from "../../../strings/common";
import { t } from "../../../strings/timeline";
import { FileRow } from "../../files/FileRow";
import { PhotoGrid } from "../../files/PhotoGrid";
import { AppText } from "../../kit/AppText";
import { Avatar } from "../../kit/Avatar";
import { IconButton } from "../../kit/IconButton";
import { Row } from "../../kit/Layout";
import { LinkedText } from "../../kit/LinkedText";
import { UnsentMark } from "../../sync/UnsentMark";

interface Props extends Pick<Names, "memberName"> {
  message: Message;
  task: Task;
  /** Who, and when. */
  caption: string;
  onOpenPhoto: (id: string) => void;
}

/** The user's own messages are tinted, and others' have their author's initial beside them. */
export function MessageBubble({
  message,
  task,
  caption,
  memberName,
  onOpenPhoto,
}: Props): ReactNode {
  const { comment, files, userId } = message;
  const viewer = useViewer(task.companyId);
  const isOwn = userId === viewer.userId;
  const mayDelete = comment !== undefined && can(viewer, "delete", "comments", comment, task);
  const mentioned = comment?.mentionIds.map((id) => ({ name: memberName(id) })) ?? [];

  async function askAndDelete(): Promise<void> {
    if (!comment) return;
    const title = t(files.length > 0 ? "deleteWithFilesTitle" : "deleteCommentTitle");
    if (
      await confirm({
        title,
        message: comment.text,
        confirmLabel: common("delete"),
        destructive: true,
      })
    )
      await companyRecords("comments").remove(comment.id);
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && <Avatar name={memberName(userId)} size={32} />}
      <View style={[styles.bubble(isOwn), files.length > 0 && styles.wide]}>
        <Row gap={6} style={mayDelete && styles.clearOfButton}>
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
          {comment && <UnsentMark id={comment.id} />}
        </Row>
        {comment && (
          <LinkedText text={comment.text} marks={findMentions(comment.text, mentioned)} />
        )}
        <PhotoGrid photos={files.filter(isPhoto)} onOpen={onOpenPhoto} />
        {files
          .filter((file) => !isPhoto(file))
          .map((file) => (
            <FileRow
              key={file.id}
              file={file}
              mayRemove={can(viewer, "delete", "attachments", file, task)}
            />
          ))}
        {mayDelete && (
          <View style={styles.remove}>
            <IconButton
              icon="close"
              tone="muted"
              label={t("deleteComment")}
              onPress={askAndDelete}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: 8, flexDirection: "row", alignItems: "flex-start" },
  ownRow: { paddingLeft: 40, justifyContent: "flex-end" },
  bubble: (isOwn: boolean) => ({
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: theme.radius.card,
    borderTopLeftRadius: isOwn ? theme.radius.card : 6,
    borderTopRightRadius: isOwn ? 6 : theme.radius.card,
    borderWidth: 1,
    borderColor: isOwn ? theme.colors.accentSoft : theme.colors.border,
    backgroundColor: isOwn ? theme.colors.accentSoft : theme.colors.surface,
  }),
  wide: { flexGrow: 1 },
  clearOfButton: { paddingRight: 28 },
  remove: { position: "absolute", top: -4, right: -2 },
}));
