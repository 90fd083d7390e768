import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { StyleSheet } from "react-native-unistyles";
import { copyText } from "../../services/clipboard";
import { shareText } from "../../services/shareText";
import { useToday } from "../../state/clock";
import { t } from "../../strings/admin";
import { common } from "../../strings/common";
import { formatInstant } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Column, Row } from "../kit/Layout";

const LOOPBACK = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/;

interface Props {
  link: { url: string; expiresAt?: string };
  message: string;
}

/** A link to scan, copy or send. */
export function LinkCard({ link, message }: Props): ReactNode {
  const today = useToday();
  return (
    <Column gap={12}>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t("qrCode")} style={styles.code}>
          <QRCode value={link.url} size={200} quietZone={24} />
        </View>
        <AppText selectable variant="caption" tone="muted" center>
          {link.url}
        </AppText>
      </Card>
      <Row wrap>
        <Button
          grow
          icon="share-outline"
          label={common("share")}
          onPress={() => shareText(message)}
        />
        <Button
          grow
          look="soft"
          icon="copy-outline"
          label={t("copyLink")}
          onPress={() => copyText(link.url)}
        />
      </Row>
      {link.expiresAt ? (
        <AppText variant="small" tone="muted">
          {t("linkTerms", { time: formatInstant(link.expiresAt, today) })}
        </AppText>
      ) : null}
      {LOOPBACK.test(link.url) && <Banner text={t("localLink")} />}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 10 },
  code: { alignSelf: "center", overflow: "hidden", borderRadius: theme.radius.control },
}));
