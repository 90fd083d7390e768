import { MB } from "@nhip/shared/api/limits";
import type { Attachment } from "@nhip/shared/records/attachment";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/files";
import { formatCount } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { IconButton } from "../kit/IconButton";
import { Column, Row } from "../kit/Layout";
import { Tap } from "../kit/Tap";
import { UnsentMark } from "../sync/UnsentMark";
import { askAndRemove, saveFile } from "./fileActions";
import { FileProgress } from "./FileProgress";

function sizeText(size: number): string {
  return size < MB
    ? `${formatCount(Math.ceil(size / 1024))} KB`
    : `${formatCount(Math.round((size / MB) * 10) / 10)} MB`;
}

/** A file that is no photo. Tapping it hands it to another app. */
export function FileRow({ file, mayRemove }: { file: Attachment; mayRemove: boolean }): ReactNode {
  return (
    <Row gap={0} style={styles.row}>
      <Tap onPress={() => saveFile(file)} style={styles.open}>
        <Icon name="document-text-outline" size={24} tone="accent" />
        <Column gap={0} grow>
          <AppText variant="small" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {sizeText(file.size)}
          </AppText>
          <FileProgress file={file} />
        </Column>
        <UnsentMark id={file.id} />
      </Tap>
      {mayRemove && (
        <IconButton
          icon="close"
          tone="muted"
          label={t("remove", { name: file.name })}
          onPress={() => askAndRemove(file)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { borderRadius: theme.radius.control, backgroundColor: theme.colors.sunken },
  open: { flex: 1, padding: 10, gap: 10, flexDirection: "row", alignItems: "center" },
}));
