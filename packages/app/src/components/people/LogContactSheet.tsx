import type { Day } from "@nhip/shared/days";
import { type Person, PERSON_LIMITS } from "@nhip/shared/people/records";
import { type ReactNode, useState } from "react";
import { showToast } from "../../services/toast";
import { useToday } from "../../state/clock";
import { logContact } from "../../state/people/records";
import { common } from "../../strings/common";
import { t } from "../../strings/people";
import { DateInput } from "../forms/DateInput";
import { Field } from "../forms/Field";
import { Button } from "../kit/Button";
import { Input } from "../kit/Input";
import { Row } from "../kit/Layout";
import { Sheet } from "../kit/Sheet";

interface Props {
  person: Person;
  open: boolean;
  onClose: () => void;
}

/** Keeps what was typed when it is closed without saving. */
export function LogContactSheet({ person, open, onClose }: Props): ReactNode {
  const today = useToday();
  const [note, setNote] = useState("");
  const [chosenDate, setDate] = useState<Day | null>(null);
  const date = chosenDate ?? today;
  const isFuture = date > today;

  async function save(): Promise<void> {
    await logContact(person, { date, note: note.trim() || null });
    showToast(t("logged", { name: person.name }));
    setNote("");
    setDate(null);
    onClose();
  }

  return (
    <Sheet open={open} onClose={onClose} title={t("logTitle", { name: person.name })}>
      <Field label={t("note")} hint={t("logNoteHint")}>
        <Input
          kind="multiline"
          label={t("note")}
          maxLength={PERSON_LIMITS.logNote}
          value={note}
          onChange={setNote}
        />
      </Field>
      <Field label={t("date")} error={isFuture ? { message: t("notInFuture") } : undefined}>
        <DateInput
          mode="date"
          label={t("date")}
          value={date}
          onChange={setDate}
          invalid={isFuture}
        />
      </Field>
      <Row>
        <Button grow look="quiet" label={t("notNow")} onPress={onClose} />
        <Button grow label={common("save")} disabled={isFuture} onPress={save} />
      </Row>
    </Sheet>
  );
}
