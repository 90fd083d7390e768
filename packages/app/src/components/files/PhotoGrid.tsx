import type { Attachment } from "@nhip/shared/records/attachment";
import type { ReactNode } from "react";
import { Image, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFileUri } from "../../state/files/useFileUri";
import { useUnsent } from "../../state/records";
import { t } from "../../strings/files";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Tap } from "../kit/Tap";
import { UnsentMark } from "../sync/UnsentMark";
import { FileProgress } from "./FileProgress";

const TILES = 6;

interface Props {
  photos: readonly Attachment[];
  onOpen: (id: string) => void;
}

/** The first few as thumbnails. The last tile counts the rest, which are fetched only in the viewer. */
export function PhotoGrid({ photos, onOpen }: Props): ReactNode {
  if (photos.length === 0) return null;
  const shown = photos.length > TILES ? photos.slice(0, TILES - 1) : photos;
  const rest = photos.slice(shown.length);
  const [firstHidden] = rest;
  const columns = [1, 2, 4].includes(photos.length) ? 2 : 3;
  return (
    <View style={styles.grid}>
      {shown.map((photo) => (
        <Tap
          key={photo.id}
          aria-label={photo.name}
          onPress={() => onOpen(photo.id)}
          style={styles.cell(columns)}
        >
          <Thumbnail photo={photo} />
        </Tap>
      ))}
      {firstHidden && (
        <Tap
          aria-label={t("more", { count: rest.length })}
          onPress={() => onOpen(firstHidden.id)}
          style={styles.cell(columns)}
        >
          <View style={styles.tile}>
            <AppText variant="heading" tone="muted">
              +{rest.length}
            </AppText>
            <View style={styles.foot}>
              {rest.map((photo) => (
                <FileProgress key={photo.id} file={photo} />
              ))}
            </View>
          </View>
        </Tap>
      )}
    </View>
  );
}

function Thumbnail({ photo }: { photo: Attachment }): ReactNode {
  const { uri, error } = useFileUri(photo, "thumbnail");
  const isUnsent = useUnsent(photo.id);
  return (
    <View style={styles.tile}>
      {uri ? (
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={styles.picture} />
      ) : null}
      {error && <Icon name="image-outline" size={28} tone="muted" />}
      {isUnsent && (
        <View style={styles.mark}>
          <UnsentMark id={photo.id} />
        </View>
      )}
      <View style={styles.foot}>
        <FileProgress file={photo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { margin: -2, flexDirection: "row", flexWrap: "wrap" },
  cell: (columns: number) => ({
    width: columns === 2 ? "50%" : "33.33%",
    aspectRatio: 1,
    padding: 2,
  }),
  tile: {
    flex: 1,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.sunken,
  },
  picture: { width: "100%", height: "100%", backgroundColor: "white" },
  mark: {
    position: "absolute",
    top: 6,
    right: 6,
    padding: 4,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
  foot: { position: "absolute", left: 8, right: 8, bottom: 8 },
}));
