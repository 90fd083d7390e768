import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useVisibleModules } from "../../state/settings/menu";
import { t } from "../../strings/home";
import { moduleName } from "../../strings/modules";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Icon } from "../kit/Icon";
import { Column } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";

export function ModuleGrid(): ReactNode {
  const modules = useVisibleModules();
  return (
    <Column>
      <SectionLabel>{t("modules")}</SectionLabel>
      <View style={styles.grid}>
        {modules.map(({ key, icon, href }) => (
          <View key={key} style={styles.cell}>
            <Card label={moduleName(key)} onPress={() => router.push(href)} style={styles.tile}>
              <Icon name={icon} size={26} tone="accent" />
              {/* The zero-width space lets a long name break after its slash. */}
              <AppText variant="small" center>
                {moduleName(key).replace("/", "/\u200b")}
              </AppText>
            </Card>
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { margin: -4, flexDirection: "row", flexWrap: "wrap" },
  cell: { width: theme.scale > 1 ? "50%" : "33.33%", padding: 4 },
  tile: {
    flexGrow: 1,
    minHeight: 92,
    paddingHorizontal: 5,
    paddingVertical: 10,
    alignItems: "center",
    justifyContent: "center",
  },
}));
