import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/report";
import { formatCount } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Column } from "../kit/Layout";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Tap } from "../kit/Tap";
import { fullName, type NamedReport } from "./namedReport";
import { openFigure } from "./openFigure";
import { PersonMark } from "./PersonMark";

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

export function WhoIsBehind({ named }: { named: NamedReport }): ReactNode {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const { scope, behind } = named;
  return (
    <RowGroup title={t("behind")}>
      {behind.slice(0, limit).map((person) => (
        <Tap
          key={person.companyId + person.assigneeId}
          aria-label={`${fullName(person)}: ${person.overdue} ${t("overdue").toLowerCase()}`}
          onPress={() =>
            openFigure(scope, { measure: "overdueNow", row: person }, fullName(person))
          }
          style={styles.person}
        >
          <PersonMark {...person} />
          <Column gap={0} grow>
            <AppText>{person.name}</AppText>
            {person.place ? (
              <AppText variant="caption" tone="muted">
                {person.place}
              </AppText>
            ) : null}
          </Column>
          <AppText variant="heading" tone="danger">
            {formatCount(person.overdue)}
          </AppText>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Tap>
      ))}
      {behind.length > limit && (
        <ListRow
          tone="accent"
          title={t("morePeople", { count: behind.length - limit })}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  person: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    gap: 12,
    flexDirection: "row",
    alignItems: "center",
  },
});
