import { addDays, type Day, startOfWeek } from "@nhip/shared/days";
import type { Family } from "@nhip/shared/family/memberDay";
import { weekBands } from "@nhip/shared/family/weekGrid";
import { day } from "@nhip/shared/fields";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MemberName } from "../../components/family/MemberName";
import { BandView } from "../../components/family/timetable/BandView";
import { WithFamily } from "../../components/family/WithFamily";
import { formatWeek } from "../../components/family/wording";
import { AppText } from "../../components/kit/AppText";
import { Button } from "../../components/kit/Button";
import { Row } from "../../components/kit/Layout";
import { Footer } from "../../components/shell/Footer";
import { Screen } from "../../components/shell/Screen";
import { shareCalendar } from "../../services/family/shareCalendar";
import { sharePicture } from "../../services/sharePicture";
import { useToday } from "../../state/clock";
import { useShownMembers } from "../../state/family/view";
import { t } from "../../strings/family";
import { GUTTER } from "../../ui/theme";

export function ShareWeek(): ReactNode {
  const { week } = useLocalSearchParams<{ week?: string }>();
  const today = useToday();
  const monday = startOfWeek(day.safeParse(week).data ?? today);
  return <WithFamily>{(family) => <Preview family={family} monday={monday} />}</WithFamily>;
}

function Preview({ family, monday }: { family: Family; monday: Day }): ReactNode {
  const [picture, setPicture] = useState<View | null>(null);
  const shown = useShownMembers(family, monday, addDays(monday, 6));
  // The file runs on past this week.
  const inFile = useShownMembers(family, monday, "9999-12-31");
  return (
    <Screen title={t("shareWeek")} leading="close" compact>
      <ScrollView tabIndex={0}>
        <View ref={setPicture} collapsable={false} style={styles.picture}>
          <AppText variant="heading">{formatWeek(monday, "full")}</AppText>
          {shown.length === 1 && shown[0] && <MemberName member={shown[0]} variant="strong" />}
          {weekBands(family, shown, monday).map((band) => (
            <BandView key={band.key} band={band} members={family.members} timeless />
          ))}
        </View>
      </ScrollView>
      <Footer>
        <AppText variant="caption" tone="muted">
          {t("shareHint")}
        </AppText>
        <Row>
          <Button
            grow
            label={t("sharePicture")}
            onPress={() => picture && sharePicture(picture, `nhip-${monday}`)}
          />
          <Button
            grow
            look="soft"
            label={t("shareFile")}
            onPress={() => shareCalendar({ ...family, members: inFile }, monday)}
          />
        </Row>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  picture: {
    gap: 8,
    paddingVertical: GUTTER,
    paddingHorizontal: GUTTER / 2,
    backgroundColor: theme.colors.canvas,
  },
}));
