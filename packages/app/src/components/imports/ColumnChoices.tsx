import {
  SHEET_FIELDS,
  type SheetField,
  type SheetKind,
  type SheetLayout,
} from "@nhip/shared/api/imports";
import { type ReactNode, useState } from "react";
import type { Choices } from "../../state/imports/useSheet";
import { t } from "../../strings/imports";
import { ListRow } from "../kit/ListRow";
import { PickerSheet } from "../kit/PickerSheet";
import { RowGroup } from "../kit/RowGroup";

interface Props extends SheetLayout {
  kind: SheetKind;
  choices: Choices;
  onChange: (choices: Choices) => Promise<void>;
}

/** What each column was taken for, and which sheet was read. Both can be corrected. */
export function ColumnChoices({ kind, columns, sheets, choices, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [picking, setPicking] = useState<SheetLayout["columns"][number] | "sheet">();
  const nameOf = (field: SheetField | null): string => t(field ?? "unused");
  const used = new Set(columns.flatMap(({ field }) => (field ? nameOf(field) : [])));
  const close = (): void => setPicking(undefined);
  return (
    <>
      <RowGroup>
        {sheets.length > 1 && (
          <ListRow
            icon="layers-outline"
            title={t("sheet")}
            value={choices.sheet ?? t("everySheet")}
            onPress={() => setPicking("sheet")}
          />
        )}
        <ListRow
          icon="grid-outline"
          title={t("columns")}
          subtitle={isOpen ? null : [...used].join(", ") || t("noColumns")}
          onPress={() => setIsOpen(!isOpen)}
        />
        {isOpen &&
          columns.map((column) => (
            <ListRow
              key={column.label}
              title={column.label}
              subtitle={column.sample}
              value={nameOf(column.field)}
              onPress={() => setPicking(column)}
            />
          ))}
      </RowGroup>
      {typeof picking === "object" && (
        <PickerSheet
          open
          onClose={close}
          title={picking.label}
          options={[...SHEET_FIELDS[kind], null].map((value) => ({ value, label: nameOf(value) }))}
          chosen={[picking.field]}
          onPick={(field) =>
            onChange({ ...choices, fields: { ...choices.fields, [picking.label]: field } })
          }
        />
      )}
      <PickerSheet
        open={picking === "sheet"}
        onClose={close}
        title={t("sheet")}
        options={[null, ...sheets].map((value) => ({ value, label: value ?? t("everySheet") }))}
        chosen={[choices.sheet]}
        onPick={(sheet) => onChange({ ...choices, sheet })}
      />
    </>
  );
}
