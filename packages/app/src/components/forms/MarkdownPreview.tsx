import type { ReactNode } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useDebounce } from "use-debounce";
import { common } from "../../strings/common";
import { Card } from "../kit/Card";
import { Markdown } from "../kit/Markdown";
import { SectionLabel } from "../kit/SectionLabel";
import type { FieldProps } from "./useRecordForm";

/** A field's text as its readers will see it. */
export function MarkdownPreview<Typed extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Typed>, "form" | "name">): ReactNode {
  const [text] = useDebounce<string>(useWatch({ control: form.control, name }), 300);
  if (!text) return null;
  return (
    <>
      <SectionLabel>{common("preview")}</SectionLabel>
      <Card>
        <Markdown text={text} />
      </Card>
    </>
  );
}
