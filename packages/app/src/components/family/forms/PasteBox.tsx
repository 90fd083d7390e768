import type * as Pasting from "@nhip/shared/family/pasting/index";
import { type ReactNode, useState } from "react";
import { showError } from "../../../services/toast";
import { formText } from "../../../strings/familyForms";
import { formatCount } from "../../../ui/format";
import { Banner } from "../../kit/Banner";
import { Button } from "../../kit/Button";
import { Input } from "../../kit/Input";
import { Column } from "../../kit/Layout";

interface Props {
  label: string;
  example: string;
  startsOpen?: boolean;
  /** Fills the form, and says with what. Nothing means that the text held nothing to read. */
  onText: (text: string, readers: typeof Pasting) => string | undefined;
}

/** Text that grows by more than this at once was pasted, and is read without another tap. */
const LONGEST_TYPED = 15;

/** A box for text as it arrived. It folds away once the text has been read into the form. */
export function PasteBox({ label, example, startsOpen = false, onText }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const [text, setText] = useState("");
  const [outcome, setOutcome] = useState<string>();

  async function read(pasted: string): Promise<void> {
    const readers = await import("@nhip/shared/family/pasting/index");
    const max = readers.MAX_PASTE_LENGTH;
    if (pasted.length > max) return setOutcome(formText("pasteTooLong", { max: formatCount(max) }));
    const summary = onText(pasted, readers);
    setOutcome(summary ?? formText("pasteUnread", { example }));
    setIsOpen(!summary);
  }

  function change(next: string): void {
    setText(next);
    setOutcome(undefined);
    if (next.length > text.length + LONGEST_TYPED) read(next).catch(showError);
  }

  function open(): void {
    change("");
    setIsOpen(true);
  }

  if (!isOpen && outcome)
    return <Banner tone="success" icon="clipboard-outline" text={outcome} onPress={open} />;
  if (!isOpen) return <Button look="soft" icon="clipboard-outline" label={label} onPress={open} />;
  return (
    <Column>
      <Input
        autoFocus
        kind="lines"
        label={label}
        placeholder={`${formText("pasteHint")}\n\n${example}`}
        value={text}
        onChange={change}
      />
      {outcome && <Banner tone="danger" icon="alert-circle-outline" text={outcome} />}
      {!!text && <Button look="soft" label={formText("readPaste")} onPress={() => read(text)} />}
    </Column>
  );
}
