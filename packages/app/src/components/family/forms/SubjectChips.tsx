import { type ReactNode, useState } from "react";
import { common } from "../../../strings/common";
import { t } from "../../../strings/family";
import { formText } from "../../../strings/familyForms";
import { Button } from "../../kit/Button";
import { Chip } from "../../kit/Chip";
import { Input } from "../../kit/Input";
import { Sheet } from "../../kit/Sheet";
import { ChipCloud } from "./ChipCloud";

interface Props {
  subjects: readonly string[];
  /** Makes the chips toggles. */
  chosen?: readonly string[];
  onPick: (subject: string) => void;
}

/** A typed subject joins the chips at their end, so that none of them moves. */
export function SubjectChips({ subjects, chosen, onPick }: Props): ReactNode {
  const [added, setAdded] = useState<string[]>([]);
  const [isTyping, setTyping] = useState(false);

  function add(typed: string): void {
    const subject = typed.normalize("NFC").trim();
    setTyping(false);
    if (!subject) return;
    setAdded([...added, subject]);
    if (!chosen?.includes(subject)) onPick(subject);
  }

  return (
    <ChipCloud label={t("subject")}>
      {[...new Set([...subjects, ...added])].map((subject) => (
        <Chip
          key={subject}
          label={subject}
          selected={chosen?.includes(subject)}
          onPress={() => onPick(subject)}
        />
      ))}
      <Chip icon="add" label={formText("otherSubject")} onPress={() => setTyping(true)} />
      <Sheet open={isTyping} onClose={() => setTyping(false)} title={formText("otherSubject")}>
        <OtherSubject onAdd={add} />
      </Sheet>
    </ChipCloud>
  );
}

function OtherSubject({ onAdd }: { onAdd: (subject: string) => void }): ReactNode {
  const [typed, setTyped] = useState("");
  const add = (): void => onAdd(typed);
  return (
    <>
      <Input
        autoFocus
        label={t("subject")}
        maxLength={60}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={add}
      />
      <Button label={common("add")} onPress={add} />
    </>
  );
}
