import type { ReactNode } from "react";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import type { Submission } from "./useSubmit";

export function SubmitButton({
  label,
  submit,
  failure,
}: Submission & { label: string }): ReactNode {
  return (
    <>
      {failure ? <Banner tone="danger" icon="alert-circle-outline" text={failure} /> : null}
      <Button label={label} onPress={submit} />
    </>
  );
}
