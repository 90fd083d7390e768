import { deviceDay } from "@nhip/shared/days";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { files } from "../../services/files";
import { shareText } from "../../services/shareText";
import { t } from "../../strings/report";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";
import { reportTable, reportText } from "./exports";
import type { NamedReport } from "./namedReport";
import { ReportPicture } from "./ReportPicture";

async function sendPicture(picture: View | null, name: string): Promise<void> {
  const { sharePicture } = await import("../../services/sharePicture");
  if (picture) await sharePicture(picture, name);
}

async function sendCsv(named: NamedReport, name: string): Promise<void> {
  const { spreadsheetCsv } = await import("@nhip/shared/report/csv");
  await files.share({
    name: `${name}.csv`,
    mimeType: "text/csv",
    content: spreadsheetCsv(reportTable(named)),
  });
}

export function ShareSheet({
  named,
  onClose,
}: {
  named: NamedReport;
  onClose: () => void;
}): ReactNode {
  const picture = useRef<View>(null);
  const name = t("fileName", { day: deviceDay(named.report.generatedAt) });
  return (
    <Sheet open title={t("shareReport")} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="image-outline"
          title={t("asPicture")}
          onPress={() => sendPicture(picture.current, name)}
        />
        <ListRow
          icon="chatbubble-outline"
          title={t("asText")}
          onPress={() => shareText(reportText(named))}
        />
        <ListRow icon="grid-outline" title={t("asCsv")} onPress={() => sendCsv(named, name)} />
      </RowGroup>
      <View style={styles.frame}>
        <ReportPicture ref={picture} named={named} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { overflow: "hidden", borderRadius: theme.radius.card },
}));
