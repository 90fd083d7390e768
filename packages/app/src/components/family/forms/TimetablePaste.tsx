import { CELLS_PER_PART, type periodGridSchema } from "@nhip/shared/family/periodGrid";
import type { OpenTerm } from "@nhip/shared/family/termEdits";
import { chunk } from "@nhip/shared/family/weekGrid";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { z } from "zod";
import { t } from "../../../strings/family";
import { formText } from "../../../strings/familyForms";
import { formatDay } from "../../../ui/format";
import type { FieldProps } from "../../forms/useRecordForm";
import { PasteBox } from "./PasteBox";

interface Props extends Pick<FieldProps<z.input<typeof periodGridSchema>>, "form"> {
  open: OpenTerm;
}

export function TimetablePaste({ form, open }: Props): ReactNode {
  const { paste } = useLocalSearchParams<{ paste?: string }>();
  return (
    <PasteBox
      label={t("pasteTimetable")}
      example={formText("timetableExample")}
      startsOpen={!!paste}
      onText={(text, { pastedGrid }) => {
        const { subjects, termStart = null, termEnd = null } = form.getValues();
        const filled = pastedGrid(open, { subjects, termStart, termEnd }, text);
        if (!filled) return undefined;
        for (const name of ["subjects", "termStart", "termEnd"] as const)
          form.setValue(name, filled[name], { shouldDirty: true });
        const [morning = 0, afternoon = 0] = chunk(filled.subjects, CELLS_PER_PART).map(
          (part) => part.filter(Boolean).length,
        );
        return formText("timetableRead", {
          morning,
          afternoon,
          date: formatDay(filled.termStart ?? open.today),
        });
      }}
    />
  );
}
