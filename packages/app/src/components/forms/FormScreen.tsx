import { type ReactNode, useState } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { announceSaved } from "../../hooks/useSaved";
import { goBack } from "../../services/navigation";
import { messageOf } from "../../services/toast";
import { common } from "../../strings/common";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { Page } from "../kit/Page";
import { PendingWork, usePendingWork } from "../kit/pendingWork";
import { Footer } from "../shell/Footer";
import { Screen } from "../shell/Screen";
import { firstMessage } from "./firstMessage";
import { useDiscardGuard } from "./useDiscardGuard";
import { useKeptForm } from "./useKeptForm";
import type { Form } from "./useRecordForm";

/** What `onSave` gives when the user backed out of a question, so that the form stays. */
export const NOT_SAVED = Symbol("not saved");

interface Props<Typed extends FieldValues, Valid> {
  title: string;
  subtitle?: string;
  form: Form<Typed, Valid>;
  /** If it fails, the reason is shown and the form keeps what was typed. */
  onSave: (values: Valid) => Promise<unknown>;
  /** Goes back, unless given. */
  afterSave?: () => void;
  saveLabel?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Typed extends FieldValues, Valid>({
  title,
  subtitle,
  form,
  onSave,
  afterSave = goBack,
  saveLabel,
  actions,
  children,
}: Props<Typed, Valid>): ReactNode {
  const { isDirty, errors } = useFormState({ control: form.control });
  const liftGuard = useDiscardGuard(isDirty);
  useKeptForm(form);
  const [failure, setFailure] = useState<string>();

  async function save(values: Valid): Promise<void> {
    setFailure(undefined);
    liftGuard(true);
    await onSave(values).then(
      (result) => {
        if (result === NOT_SAVED) return liftGuard(false);
        announceSaved(result);
        afterSave();
      },
      (error: unknown) => {
        liftGuard(false);
        setFailure(messageOf(error));
      },
    );
  }

  const { hold, submit } = usePendingWork(() => form.handleSubmit(save)());

  // A field with a problem may be scrolled out of sight or folded away.
  const notice =
    failure ?? firstMessage(errors.form) ?? (firstMessage(errors) && common("checkFields"));
  return (
    <Screen title={title} subtitle={subtitle} leading="cancel" actions={actions} compact>
      <Page>
        <PendingWork value={hold}>{children}</PendingWork>
      </Page>
      <Footer>
        {notice ? <Banner tone="danger" icon="alert-circle-outline" text={notice} /> : null}
        <Button label={saveLabel ?? common("save")} onPress={submit} />
      </Footer>
    </Screen>
  );
}
