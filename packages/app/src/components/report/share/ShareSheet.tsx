import { useValue } from "@legendapp/state/react";
import { deviceDay } from "@nhip/shared/days";
import { type ReactNode, useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { files } from "../../../services/files";
import { shareText } from "../../../services/shareText";
import type { Brief } from "../../../state/report/useBrief";
import { t as words } from "../../../strings/brief";
import { t } from "../../../strings/report";
import { Column } from "../../kit/Layout";
import { ListRow } from "../../kit/ListRow";
import { RowGroup } from "../../kit/RowGroup";
import { SectionLabel } from "../../kit/SectionLabel";
import { Sheet } from "../../kit/Sheet";
import { GroupingControl } from "../brief/BriefControls";
import { grouping$, useWorkNamer } from "../brief/namedWork";
import type { NamedReport } from "../namedReport";
import { ReportPicture } from "../ReportPicture";
import { sendPdf } from "./asPdf";
import { reportText } from "./asText";
import { sendWorkbook } from "./asWorkbook";
import { figureTable } from "./figureTable";
import type { SharedReport } from "./sharedReport";

const FORMATS = {
  asText: "chatbubble-outline",
  asPdf: "print-outline",
  asWorkbook: "grid-outline",
  asPicture: "image-outline",
  asCsv: "document-text-outline",
} as const;
type Format = keyof typeof FORMATS;

/** A large library is fetched only when its format is chosen. */
async function send(format: Format, shared: SharedReport, picture: View | null): Promise<void> {
  const name = t("fileName", { day: deviceDay(shared.named.report.generatedAt) });
  switch (format) {
    case "asText":
      return shareText(reportText(shared));
    case "asPdf":
      return sendPdf(shared, name);
    case "asWorkbook":
      return sendWorkbook(shared, name);
    case "asPicture": {
      const { sharePicture } = await import("../../../services/sharePicture");
      return picture ? sharePicture(picture, name) : undefined;
    }
    case "asCsv": {
      const { spreadsheetCsv } = await import("@nhip/shared/report/csv");
      const content = spreadsheetCsv(figureTable(shared.named));
      return files.share({ name: `${name}.csv`, mimeType: "text/csv", content });
    }
  }
}

interface Props {
  named: NamedReport;
  brief: Brief;
  onClose: () => void;
}

export function ShareSheet({ named, brief, onClose }: Props): ReactNode {
  const picture = useRef<View>(null);
  const namer = useWorkNamer(named.scope.companyIds);
  const grouping = useValue(grouping$);
  const [sending, setSending] = useState<Format>();

  function share(format: Format): Promise<void> | undefined {
    if (sending) return undefined;
    setSending(format);
    const shared = { ...namer, named, brief, grouping };
    return send(format, shared, picture.current).finally(() => setSending(undefined));
  }

  return (
    <Sheet open title={t("shareReport")} onClose={onClose}>
      <Column gap={6}>
        <SectionLabel>{words("groupBy")}</SectionLabel>
        <GroupingControl />
      </Column>
      <RowGroup>
        {(Object.keys(FORMATS) as Format[]).map((format) => (
          <ListRow
            key={format}
            icon={FORMATS[format]}
            title={t(format)}
            trailing={sending === format ? <ActivityIndicator aria-hidden /> : undefined}
            onPress={() => share(format)}
          />
        ))}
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
