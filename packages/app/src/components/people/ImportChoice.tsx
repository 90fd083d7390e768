import type { Observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type ImportRow, isMerge } from "@nhip/shared/people/importPlan";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/peopleImport";
import { joinFacts } from "../../ui/joinFacts";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Column } from "../kit/Layout";
import { RowGroup } from "../kit/RowGroup";
import { SwitchRow } from "../kit/SwitchRow";
import { Tap } from "../kit/Tap";

/** Rows by their position. */
export type Ticks = Observable<Record<number, boolean>>;

interface Props {
  row: ImportRow;
  chosen$: Ticks;
  apart$: Ticks;
}

export function ImportChoice({ row, chosen$, apart$ }: Props): ReactNode {
  const { person, position, cards, isShortened } = row;
  const isChosen = useValue(() => chosen$[position]?.get() === true);
  const isApart = useValue(() => apart$[position]?.get() === true);
  return (
    <RowGroup>
      <Tap
        role="checkbox"
        aria-checked={isChosen}
        onPress={() => chosen$.assign({ [position]: !isChosen })}
        style={styles.choice}
      >
        <Icon
          name={isChosen ? "checkbox" : "square-outline"}
          size={26}
          tone={isChosen ? "accent" : "muted"}
        />
        <Column gap={0} grow>
          <AppText>{person.name}</AppText>
          <AppText variant="small" tone="muted">
            {joinFacts(person.phone, person.organization, isShortened && t("shortened"))}
          </AppText>
        </Column>
      </Tap>
      {isMerge(row) && (
        <SwitchRow
          title={person.id ? t("addsDetails") : t("merge", { count: cards.length })}
          subtitle={cards
            .slice(0, MOST_LISTED)
            .map(({ name, phones, emails }) => joinFacts(name, phones[0], emails[0]))
            .join("\n")}
          value={!isApart}
          onChange={(merges) => apart$.assign({ [position]: !merges })}
        />
      )}
    </RowGroup>
  );
}

const MOST_LISTED = 10;

const styles = StyleSheet.create({
  choice: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: 12,
    flexDirection: "row",
    alignItems: "center",
  },
});
