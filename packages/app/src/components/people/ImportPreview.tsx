import { observable, type Observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { ImportPlan, ImportRow, SkippedCard } from "@nhip/shared/people/importPlan";
import { createSearch } from "@nhip/shared/search";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { goBack } from "../../services/navigation";
import { showToast } from "../../services/toast";
import { people } from "../../state/people/records";
import { common } from "../../strings/common";
import { t as tPeople } from "../../strings/people";
import { t } from "../../strings/peopleImport";
import { joinFacts } from "../../ui/joinFacts";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Chip } from "../kit/Chip";
import { EmptyState } from "../kit/EmptyState";
import { Icon } from "../kit/Icon";
import { Column } from "../kit/Layout";
import { List } from "../kit/List";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { SearchBox } from "../kit/SearchBox";
import { Strip } from "../kit/Strip";
import { Tap } from "../kit/Tap";
import { Footer } from "../shell/Footer";
import { Screen } from "../shell/Screen";

type Choice = Observable<Record<number, boolean>>;

const search = createSearch(({ person }: ImportRow) => [
  person.name,
  person.phone,
  person.organization,
]);

function choiceOf(rows: readonly ImportRow[], isChosen: boolean): Record<number, boolean> {
  return Object.fromEntries(rows.map(({ position }) => [position, isChosen]));
}

interface Props {
  plan: ImportPlan;
  startsChosen: boolean;
}

export function ImportPreview({ plan: { rows, skipped }, startsChosen }: Props): ReactNode {
  const [chosen$] = useState(() => observable(choiceOf(rows, startsChosen)));
  const count = useValue(() => Object.values(chosen$.get()).filter(Boolean).length);
  const [query, setQuery] = useState("");
  const [showsSkipped, setShowsSkipped] = useState(rows.length === 0 && skipped.length > 0);
  const found = search(rows, query);
  const choosesAll = count < found.length;

  async function importChosen(): Promise<void> {
    const chosen = chosen$.peek();
    await people.createMany(rows.flatMap((row) => (chosen[row.position] ? row.person : [])));
    showToast(t("imported", { count }));
    goBack();
  }

  return (
    <Screen
      compact
      leading="cancel"
      title={tPeople("importContacts")}
      subtitle={t("chosen", { chosen: count, count: rows.length })}
      header={
        <>
          <SearchBox onSearch={setQuery} />
          <Strip>
            <Chip
              label={t(choosesAll ? "chooseAll" : "chooseNone")}
              onPress={() => chosen$.assign(choiceOf(found, choosesAll))}
            />
            {skipped.length > 0 && (
              <Chip
                label={t("skipped")}
                count={skipped.length}
                selected={showsSkipped}
                onPress={() => setShowsSkipped(!showsSkipped)}
              />
            )}
          </Strip>
        </>
      }
    >
      <List<ImportRow | SkippedCard>
        items={showsSkipped ? skipped : found}
        keyOf={({ position }) => String(position)}
        renderRow={(item) => (
          <RowGroup>
            {"reason" in item ? (
              <ListRow
                title={item.label ?? t("card", { position: item.position })}
                subtitle={t(item.reason)}
              />
            ) : (
              <ChoiceRow row={item} chosen$={chosen$} />
            )}
          </RowGroup>
        )}
        empty={
          <EmptyState icon="people-outline" title={query ? common("noMatches") : t("nothingNew")} />
        }
      />
      <Footer>
        <Button label={t("importCount", { count })} disabled={count === 0} onPress={importChosen} />
      </Footer>
    </Screen>
  );
}

function ChoiceRow({ row, chosen$ }: { row: ImportRow; chosen$: Choice }): ReactNode {
  const { person, position, cards, isShortened } = row;
  const isChosen = useValue(() => chosen$[position]?.get() === true);
  const facts = [
    person.phone,
    person.organization,
    cards > 1 && t("merged", { count: cards }),
    person.id && t("addsDetails"),
    isShortened && t("shortened"),
  ];
  return (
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
          {joinFacts(...facts)}
        </AppText>
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  choice: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: 12,
    flexDirection: "row",
    alignItems: "center",
  },
});
