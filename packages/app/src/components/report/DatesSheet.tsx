import { problem } from "@nhip/shared/problems";
import type { Range } from "@nhip/shared/report/periods";
import { boundedDay } from "@nhip/shared/work/when";
import type { ReactNode } from "react";
import { z } from "zod";
import { t } from "../../strings/report";
import { DateField } from "../forms/DateField";
import { useRecordForm } from "../forms/useRecordForm";
import { Button } from "../kit/Button";
import { Sheet } from "../kit/Sheet";

const range = z.object({ from: boundedDay, to: boundedDay }).refine(
  ({ from, to }) => from <= to,
  problem(
    {
      en: "The end cannot be before the start",
      vi: "Ngày kết thúc không được trước ngày bắt đầu",
    },
    "to",
  ),
);

interface Props {
  initial: Range;
  onApply: (range: Range) => void;
  onClose: () => void;
}

export function DatesSheet({ initial, onApply, onClose }: Props): ReactNode {
  const form = useRecordForm(range, initial);
  function apply(values: Range): void {
    onClose();
    onApply(values);
  }
  return (
    <Sheet open title={t("period")} onClose={onClose}>
      <DateField form={form} name="from" label={t("from")} />
      <DateField form={form} name="to" label={t("to")} />
      <Button label={t("apply")} onPress={() => form.handleSubmit(apply)()} />
    </Sheet>
  );
}
