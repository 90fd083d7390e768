import type { Term } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import type { Path } from "react-hook-form";
import { formText } from "../../../strings/familyForms";
import { DateField } from "../../forms/DateField";
import type { FieldProps } from "../../forms/useRecordForm";
import { FieldPair } from "./FieldPair";

interface Props<Typed extends Partial<Term>> extends Pick<FieldProps<Typed>, "form"> {
  needsStart?: boolean;
}

export function TermFields<Typed extends Partial<Term>>({
  form,
  needsStart,
}: Props<Typed>): ReactNode {
  return (
    <FieldPair wide>
      {(["termStart", "termEnd"] as const).map((name) => (
        <DateField
          key={name}
          form={form}
          name={name as Path<Typed>}
          label={formText(name)}
          optional={name === "termEnd" || !needsStart}
        />
      ))}
    </FieldPair>
  );
}
