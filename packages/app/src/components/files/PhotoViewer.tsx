import type { Attachment } from "@nhip/shared/records/attachment";
import { type ReactNode, useState } from "react";
import { Image, Modal, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { messageOf } from "../../services/toast";
import { useFileUri } from "../../state/files/useFileUri";
import { common } from "../../strings/common";
import { t } from "../../strings/files";
import { GUTTER } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Banner } from "../kit/Banner";
import { IconButton } from "../kit/IconButton";
import { Column, Row } from "../kit/Layout";
import { askAndRemove, saveFile } from "./fileActions";
import { FileProgress } from "./FileProgress";
import { Zoomable } from "./Zoomable";

interface Props {
  photos: readonly Attachment[];
  openId: string | undefined;
  /** Turns to another photo, or closes the viewer. */
  onOpen: (id: string | undefined) => void;
  captionOf: (photo: Attachment) => string;
  mayRemove: (photo: Attachment) => boolean;
}

/** One photo over the whole screen, with the way to those before and after it. */
export function PhotoViewer({ photos, openId, onOpen, captionOf, mayRemove }: Props): ReactNode {
  const index = photos.findIndex(({ id }) => id === openId);
  const photo = photos[index];
  // A toast would be hidden behind the viewer.
  const [failure, setFailure] = useState<{ id: string; text: string }>();
  if (!photo) return null;
  const close = (): void => onOpen(undefined);
  const turn = (step: number): void => onOpen((photos[index + step] ?? photo).id);
  const save = (): Promise<void> =>
    saveFile(photo).catch((error) => setFailure({ id: photo.id, text: messageOf(error) }));
  // iOS shows one modal at a time, so the viewer makes way for the question.
  const remove = (): Promise<void> => {
    close();
    return askAndRemove(photo);
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={photo.name}
      onRequestClose={close}
    >
      <View style={styles.screen}>
        <Row gap={2} style={styles.bar}>
          <IconButton icon="close" label={common("close")} onPress={close} />
          <Column gap={0} grow>
            <AppText role="heading" variant="strong" numberOfLines={1}>
              {photo.name}
            </AppText>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {captionOf(photo)}
            </AppText>
          </Column>
          {mayRemove(photo) && (
            <IconButton
              icon="trash-outline"
              label={t("remove", { name: photo.name })}
              onPress={remove}
            />
          )}
          <IconButton icon="share-outline" label={t("save")} onPress={save} />
        </Row>
        <Photo
          key={photo.id}
          photo={photo}
          onSwipe={turn}
          failure={failure?.id === photo.id ? failure.text : undefined}
        />
        <Row style={styles.bar}>
          <IconButton
            repeatable
            icon="chevron-back"
            label={t("previous")}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <AppText role="status" variant="small" tone="muted" center grow>
            {t("position", { number: index + 1, total: photos.length })}
          </AppText>
          <IconButton
            repeatable
            icon="chevron-forward"
            label={t("next")}
            disabled={index === photos.length - 1}
            onPress={() => turn(1)}
          />
        </Row>
      </View>
    </Modal>
  );
}

interface PhotoProps {
  photo: Attachment;
  onSwipe: (step: number) => void;
  failure?: string;
}

/** The thumbnail stands in until the whole photo is here. */
function Photo({ photo, onSwipe, failure }: PhotoProps): ReactNode {
  const small = useFileUri(photo, "thumbnail");
  const whole = useFileUri(photo, "content");
  const [isUndrawable, setUndrawable] = useState(false);
  const uri = whole.uri ?? small.uri;
  const problem = failure ?? whole.error?.message ?? (isUndrawable ? t("undrawable") : undefined);
  return (
    <Column grow>
      <Zoomable onSwipe={onSwipe}>
        {uri ? (
          <Image
            role="img"
            aria-label={photo.name}
            source={{ uri }}
            resizeMode="contain"
            onError={() => setUndrawable(true)}
            style={styles.picture}
          />
        ) : null}
      </Zoomable>
      <View style={styles.notes}>
        <FileProgress file={photo} />
        {problem ? <Banner text={problem} /> : null}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  screen: {
    flex: 1,
    paddingTop: rt.insets.top,
    paddingBottom: rt.insets.bottom,
    backgroundColor: theme.colors.canvas,
  },
  bar: { minHeight: 52, paddingVertical: 4, paddingHorizontal: 6 },
  picture: { flex: 1 },
  notes: { position: "absolute", left: GUTTER, right: GUTTER, bottom: 8, gap: 8 },
}));
