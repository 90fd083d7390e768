import type { Person } from "@nhip/shared/people/records";
import type { ReactNode } from "react";
import { showToast } from "../../services/toast";
import { useToday } from "../../state/clock";
import { logContact } from "../../state/people/records";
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

  async function logToday(): Promise<void> {
    await logContact(person, { date: today, note: null });
    showToast(t("logged", { name: person.name }));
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
