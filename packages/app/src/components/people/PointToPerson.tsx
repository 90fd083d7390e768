import { byCloseness } from "@nhip/shared/people/listing";
import type { Person } from "@nhip/shared/people/records";
import { type ReactNode, useState } from "react";
import { showToast } from "../../services/toast";
import { pointTo } from "../../state/people/finding";
import { people } from "../../state/people/records";
import { useRecords } from "../../state/records";
import { t } from "../../strings/peopleFind";
import { Button } from "../kit/Button";
import { PickerSheet } from "../kit/PickerSheet";
import { roleText } from "./personText";

interface Props {
  questions: string[];
  onOpen: () => void;
  onTagged: () => Promise<void>;
}

/** After a miss, the user shows the finder who was meant, and it is found that way from then on. */
export function PointToPerson({ questions, onOpen, onTagged }: Props): ReactNode {
  const { records } = useRecords(people);
  const [choices, setChoices] = useState<Person[]>();
  if (records.length === 0) return null;

  function open(): void {
    onOpen();
    setChoices(byCloseness(records));
  }

  async function pick(id: string): Promise<void> {
    const person = people.get(id);
    if (!person) return;
    showToast(t("tagged", { name: person.name, tag: await pointTo(person, questions) }));
    await onTagged();
  }

  return (
    <>
      <Button look="quiet" icon="pricetag-outline" label={t("pointTo")} onPress={open} />
      <PickerSheet
        open={choices !== undefined}
        onClose={() => setChoices(undefined)}
        title={t("whoWasMeant")}
        options={(choices ?? []).map((person) => ({
          value: person.id,
          label: person.name,
          hint: roleText(person) || undefined,
        }))}
        chosen={[]}
        onPick={pick}
      />
    </>
  );
}
