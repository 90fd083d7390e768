import type { ReactNode } from "react";
import { type NewTaskDefaults, useNewTaskDefaults } from "../../../state/work/choices";
import { InCompany } from "../InCompany";

export interface NewTaskProps {
  companyId: string;
  defaults: NewTaskDefaults;
}

interface Props {
  children: (props: NewTaskProps) => ReactNode;
}

/** Holds a form back until its starting values are known. */
export function NewTaskFrame({ children }: Props): ReactNode {
  return (
    <InCompany>
      {(id) => (
        <WithDefaults key={id} companyId={id}>
          {children}
        </WithDefaults>
      )}
    </InCompany>
  );
}

function WithDefaults({ companyId, children }: Props & { companyId: string }): ReactNode {
  const defaults = useNewTaskDefaults(companyId);
  return defaults && children({ companyId, defaults });
}
