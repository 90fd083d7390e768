import type { ReactNode } from "react";
import { NameForm } from "../../components/admin/NameForm";
import { DeleteButton } from "../../components/records/DeleteButton";
import { companyRecords } from "../../state/records";
import { t } from "../../strings/admin";

function DeletableForm({ kind, hint }: { kind: "teams" | "task-types"; hint?: string }): ReactNode {
  return (
    <NameForm
      kind={kind}
      hint={hint}
      renderActions={({ id, name }) => (
        <DeleteButton
          name={name}
          message={t(`${kind}Delete`)}
          onDelete={() => companyRecords(kind).remove(id)}
        />
      )}
    />
  );
}

export function TeamForm(): ReactNode {
  return <DeletableForm kind="teams" />;
}

export function TaskTypeForm(): ReactNode {
  return <DeletableForm kind="task-types" hint={t("task-typesDelete")} />;
}
