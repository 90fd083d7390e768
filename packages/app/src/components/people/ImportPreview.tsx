import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { newBirthdays } from "@nhip/shared/people/birthdays";
import {
  type ImportPlan,
  type ImportRow,
  isMerge,
  keptApart,
  type SkippedCard,
} from "@nhip/shared/people/importPlan";
import { createSearch } from "@nhip/shared/search";
import { type ReactNode, useState } from "react";
import { goBack } from "../../services/navigation";
import { showToast } from "../../services/toast";
import { useToday } from "../../state/clock";
import { lifeEvents } from "../../state/events/records";
import { saveImport } from "../../state/people/importing";
import { useRecords } from "../../state/records";
import { common } from "../../strings/common";
import { t as tPeople } from "../../strings/people";
import { t } from "../../strings/peopleImport";
import { Button } from "../kit/Button";
import { Chip } from "../kit/Chip";
import { EmptyState } from "../kit/EmptyState";
import { Column } from "../kit/Layout";
import { List } from "../kit/List";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { SearchBox } from "../kit/SearchBox";
import { Strip } from "../kit/Strip";
import { SwitchRow } from "../kit/SwitchRow";
import { Footer } from "../shell/Footer";
import { Screen } from "../shell/Screen";
import { ImportChoice } from "./ImportChoice";

const FILTERS = ["merges", "alreadyThere", "skipped"] as const;

const search = createSearch(({ person }: ImportRow) => [
  person.name,
  person.phone,
  person.organization,
]);

function ticksOf(rows: readonly ImportRow[], isTicked: boolean): Record<number, boolean> {
  return Object.fromEntries(rows.map(({ position }) => [position, isTicked]));
}

interface Props {
  plan: ImportPlan;
  startsChosen: boolean;
}

export function ImportPreview({ plan: { rows, skipped }, startsChosen }: Props): ReactNode {
  const today = useToday();
  const [chosen$] = useState(() => observable(ticksOf(rows, startsChosen)));
  const [apart$] = useState(() => observable(ticksOf([], false)));
  const chosen = useValue(() => {
    const ticks = chosen$.get();
    return rows.filter(({ position }) => ticks[position]);
  });
  const persons = useValue(() => {
    const [ticks, apart] = [chosen$.get(), apart$.get()];
    return rows.flatMap((row) =>
      !ticks[row.position] ? [] : apart[row.position] ? keptApart(row, today) : row.person,
    );
  });
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>();
  const [addsBirthdays, setAddsBirthdays] = useState(false);

  const lists = {
    merges: rows.filter(isMerge),
    alreadyThere: skipped.filter(({ reason }) => reason === "known"),
    skipped: skipped.filter(({ reason }) => reason !== "known"),
  };
  const found = search(filter === "merges" ? lists.merges : rows, query);
  const isChosen = new Set(chosen);
  const choosesAll = found.some((row) => !isChosen.has(row));
  const birthdays = newBirthdays(
    [
      ...chosen.flatMap(({ person, birthday }) =>
        birthday ? { personName: person.name, date: birthday } : [],
      ),
      ...skipped.flatMap(({ label, birthday }) =>
        label && birthday ? { personName: label, date: birthday } : [],
      ),
    ],
    useRecords(lifeEvents).records,
  );
  const count = persons.length;
  const isOnlyBirthdays = count === 0 && addsBirthdays && birthdays.length > 0;

  async function importChosen(): Promise<void> {
    await saveImport(persons, addsBirthdays ? birthdays : []);
    showToast(isOnlyBirthdays ? t("birthdaysAdded") : t("imported", { count }));
    goBack();
  }

  return (
    <Screen
      compact
      leading="cancel"
      title={tPeople("importContacts")}
      subtitle={t("chosen", { chosen: chosen.length, count: rows.length })}
      header={
        <>
          <SearchBox onSearch={setQuery} />
          <Strip>
            {found.length > 0 && (
              <Chip
                label={t(choosesAll ? "chooseAll" : "chooseNone")}
                onPress={() => chosen$.assign(ticksOf(found, choosesAll))}
              />
            )}
            {FILTERS.filter((key) => lists[key].length > 0).map((key) => (
              <Chip
                key={key}
                label={t(key)}
                count={lists[key].length}
                selected={filter === key}
                onPress={() => setFilter(filter === key ? undefined : key)}
              />
            ))}
          </Strip>
        </>
      }
    >
      <List<ImportRow | SkippedCard>
        items={filter && filter !== "merges" ? lists[filter] : found}
        keyOf={({ position }) => String(position)}
        renderRow={(item) =>
          "reason" in item ? (
            <RowGroup>
              <ListRow
                title={item.label ?? t("card", { position: item.position })}
                subtitle={t(item.reason)}
              />
            </RowGroup>
          ) : (
            <ImportChoice row={item} chosen$={chosen$} apart$={apart$} />
          )
        }
        empty={
          <EmptyState icon="people-outline" title={query ? common("noMatches") : t("nothingNew")} />
        }
      />
      <Footer>
        <Column>
          {birthdays.length > 0 && (
            <SwitchRow
              title={t("addBirthdays", { count: birthdays.length })}
              value={addsBirthdays}
              onChange={setAddsBirthdays}
            />
          )}
          <Button
            label={isOnlyBirthdays ? common("save") : t("importCount", { count })}
            disabled={count === 0 && !isOnlyBirthdays}
            onPress={importChosen}
          />
        </Column>
      </Footer>
    </Screen>
  );
}
