import { withContact } from "@nhip/shared/people/contactLog";
import type { Person } from "@nhip/shared/people/records";
import type { ReactNode } from "react";
import { useToday } from "../../state/clock";
import { people } from "../../state/people/records";
import { updateWithUndo } from "../../state/undoable";
import { t } from "../../strings/people";
import { Button } from "../kit/Button";

/** One tap logs today. After that, the same place offers a note. */
export function LogContactButton({
  person,
  onAddNote,
}: {
  person: Person;
  onAddNote: () => void;
}): ReactNode {
  const today = useToday();
  if (person.lastContactAt === today)
    return (
      <Button grow look="quiet" icon="create-outline" label={t("addNote")} onPress={onAddNote} />
    );

  function logToday(): Promise<void> {
    const logged = withContact(person, { date: today, note: null });
    return updateWithUndo(people, person, logged, t("logged", { name: person.name }));
  }
  return (
    <Button
      grow
      look="soft"
      icon="checkmark-circle-outline"
      label={t("logContact")}
      onPress={logToday}
    />
  );
}
