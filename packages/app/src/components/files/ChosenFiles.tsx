import { isPhoto } from "@nhip/shared/records/attachment";
import type { ReactNode } from "react";
import { ActivityIndicator, Image, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/files";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Row } from "../kit/Layout";
import { Tap } from "../kit/Tap";
import type { Choice } from "./useChoosing";

/** The files that are about to be sent, each with a cross to leave it out. */
export function ChosenFiles({
  files,
  onChange,
  isPreparing,
}: Choice & { isPreparing: boolean }): ReactNode {
  if (files.length === 0 && !isPreparing) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row>
        {files.map((file) => (
          <View key={file.uri}>
            {isPhoto(file) ? (
              <Image
                aria-hidden
                source={{ uri: file.uri }}
                resizeMethod="resize"
                style={styles.tile}
              />
            ) : (
              <View style={[styles.tile, styles.document]}>
                <Icon name="document-text-outline" tone="accent" />
                <AppText variant="caption" numberOfLines={2}>
                  {file.name}
                </AppText>
              </View>
            )}
            <Tap
              aria-label={t("leaveOut", { name: file.name })}
              onPress={() => onChange(files.filter((other) => other !== file))}
              style={styles.leaveOut}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} />
              </View>
            </Tap>
          </View>
        ))}
        {isPreparing && <ActivityIndicator aria-label={t("preparing")} style={styles.tile} />}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    width: 84,
    height: 84,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.sunken,
  },
  document: { width: 132, padding: 8, justifyContent: "space-between" },
  leaveOut: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 4,
    alignItems: "flex-end",
  },
  cross: { padding: 4, borderRadius: theme.radius.pill, backgroundColor: theme.colors.surface },
}));
