import { withoutContact } from "@nhip/shared/people/contactLog";
import type { LogEntry, Person } from "@nhip/shared/people/records";
import { type ReactNode, useState } from "react";
import { confirmDelete } from "../../state/confirm";
import { people } from "../../state/people/records";
import { t } from "../../strings/people";
import { formatDay } from "../../ui/format";
import { IconButton } from "../kit/IconButton";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

const FIRST_ENTRIES = 5;

export function ContactLog({ person, onAdd }: { person: Person; onAdd: () => void }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? person.log : person.log.slice(0, FIRST_ENTRIES);

  async function remove(entry: LogEntry): Promise<void> {
    if (await confirmDelete(formatDay(entry.date)))
      await people.update(person.id, withoutContact(person, entry));
  }

  return (
    <RowGroup title={t("log")}>
      <ListRow icon="add" tone="accent" title={t("addEntry")} onPress={onAdd} />
      {shown.map((entry, index) => (
        <ListRow
          key={`${entry.date} ${index}`}
          title={formatDay(entry.date)}
          subtitle={entry.note}
          trailing={
            <IconButton
              icon="trash-outline"
              tone="muted"
              label={t("removeEntry", { date: formatDay(entry.date) })}
              onPress={() => remove(entry)}
            />
          }
        />
      ))}
      {shown.length < person.log.length && (
        <ListRow
          title={t("showAll", { count: person.log.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
}
