import type { ReactNode } from "react";
import { Image } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { placePhotos } from "../../state/places/places";
import { useRecord } from "../../state/records";
import { t } from "../../strings/places";

interface Props {
  id: string;
  /** Given for a photo that is not stored yet. */
  uri?: string | null;
  index: number;
  /** A cropped square of this side. Without it, the whole photo across the page. */
  side?: number;
}

export function PlacePhoto({ id, uri, index, side }: Props): ReactNode {
  const stored = useRecord(placePhotos, uri ? null : id);
  const source = uri ?? stored?.uri;
  return (
    <Image
      role="img"
      aria-label={t("photo", { number: index + 1 })}
      source={source ? { uri: source } : undefined}
      resizeMode={side ? "cover" : "contain"}
      style={styles.photo(side)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  photo: (side: number | undefined) => ({
    width: side ?? "100%",
    height: side ?? 420,
    borderRadius: theme.radius.control,
    // Dark lettering on a clear ground must show in the dark theme too.
    backgroundColor: "white",
  }),
}));
