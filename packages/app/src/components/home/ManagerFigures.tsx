import { isLeader, viewerOf } from "@nhip/shared/records/viewer";
import { ATTENTION_LISTS } from "@nhip/shared/work/attention";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useMe } from "../../state/session";
import { useAttention } from "../../state/work/useAttention";
import { t } from "../../strings/attention";
import { formatCount } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Column, Row } from "../kit/Layout";
import { useLoadingText } from "../sync/useLoadingText";
import { SectionHead } from "./SectionHead";

const TONES = { toReview: "accent", blocked: "warning", late: "danger" } as const;

export function ManagerFigures(): ReactNode {
  const me = useMe();
  return me.companies.some(({ id }) => isLeader(viewerOf(me, id))) && <Figures />;
}

function Figures(): ReactNode {
  const { lists, status, hasWork } = useAttention();
  const isCounted = useLoadingText() === undefined && status === "ready";
  // A company without work has nothing to manage yet.
  if (!hasWork) return null;
  return (
    <Column>
      <SectionHead title={t("title")} link={t("report")} href="/report" />
      <Row>
        {ATTENTION_LISTS.map((list) => {
          const count = isCounted ? lists[list].length : 0;
          const figure = isCounted ? formatCount(count) : "…";
          return (
            <Card
              key={list}
              label={`${t(list)}: ${figure}`}
              tinted={list === "toReview" && count > 0}
              onPress={() => router.push({ pathname: "/work/attention", params: { page: list } })}
              style={styles.tile}
            >
              <AppText variant="heading" tone={count > 0 ? TONES[list] : "muted"}>
                {figure}
              </AppText>
              <AppText variant="caption" tone="muted" center>
                {t(list)}
              </AppText>
            </Card>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    gap: 0,
    paddingVertical: 8,
    paddingHorizontal: 4,
  },
});
