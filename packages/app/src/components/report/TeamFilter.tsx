import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useTeamOptions } from "../../state/admin/namedRecords";
import { workFilter$ } from "../../state/work/filter";
import { t } from "../../strings/reportPanel";
import { Chip } from "../kit/Chip";
import { Column, Row } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";

export function TeamFilter({ companyId }: { companyId: string }): ReactNode {
  const chosenId = useValue(workFilter$.teamId);
  const teams = useTeamOptions(companyId);
  if (teams.length === 0) return null;
  return (
    <Column gap={2}>
      <SectionLabel>{t("team")}</SectionLabel>
      <Row wrap role="group" aria-label={t("team")} style={styles.chips}>
        {[{ value: null, label: t("allTeams") }, ...teams].map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === chosenId}
            onPress={() => workFilter$.assign({ teamId: value, assigneeId: null })}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
