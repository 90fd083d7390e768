import { transactionForm } from "@nhip/shared/money/form";
import { formatVnd, groupDigits } from "@nhip/shared/money/format";
import {
  type Transaction,
  TRANSACTION_KINDS,
  type TransactionKind,
} from "@nhip/shared/money/records";
import { readVnd } from "@nhip/shared/reading/amounts";
import { changedFields } from "@nhip/shared/records/edits";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChipCloud } from "../../components/family/forms/ChipCloud";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { DateField } from "../../components/forms/DateField";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { AppText } from "../../components/kit/AppText";
import { Chip } from "../../components/kit/Chip";
import { Column } from "../../components/kit/Layout";
import { MissingRecord } from "../../components/records/MissingRecord";
import { useToday } from "../../state/clock";
import { useFormPreset } from "../../state/formPreset";
import { transactions } from "../../state/money/transactions";
import { currentLocale } from "../../state/preferences";
import { useOpenedRecord } from "../../state/records";
import { t } from "../../strings/money";

export function TransactionForm(): ReactNode {
  const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
  const { record, ...loading } = useOpenedRecord(transactions, id);
  if (id && !record) return <MissingRecord {...loading} />;
  return <Fields entry={record} isIncome={kind === "income"} />;
}

const categoriesOf = (kind: TransactionKind): string[] => t(`${kind}Categories`).split("|");

function Fields({ entry, isIncome }: { entry?: Transaction; isIncome: boolean }): ReactNode {
  const today = useToday();
  const preset = useFormPreset();
  const firstAmount = entry?.amountMinor ?? Number(preset.amount);
  const form = useRecordForm(transactionForm, {
    kind: entry?.kind ?? (isIncome || preset.kind === "income" ? "income" : "expense"),
    amountMinor: firstAmount ? groupDigits(firstAmount, currentLocale()) : "",
    category: entry?.category ?? preset.category ?? "",
    date: entry?.date ?? preset.date ?? today,
    note: entry?.note ?? preset.note ?? "",
  });
  const [kind, typedAmount, category] = useWatch({
    control: form.control,
    name: ["kind", "amountMinor", "category"],
  });
  const amount = readVnd(typedAmount);

  /** What the user typed themselves stays. */
  function dropOtherKindsCategory(): void {
    const fits = categoriesOf(form.getValues("kind")).includes(form.getValues("category"));
    const isSuggested = TRANSACTION_KINDS.flatMap(categoriesOf).includes(
      form.getValues("category"),
    );
    if (isSuggested && !fits) form.setValue("category", "", { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t(entry ? "edit" : "add")}
      form={form}
      onSave={(values) =>
        entry
          ? transactions.update(entry.id, changedFields(entry, values))
          : transactions.create({ ...values, createdAt: new Date().toISOString() })
      }
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t("kind")}
        onChange={dropOtherKindsCategory}
        options={TRANSACTION_KINDS.map((value) => ({ value, label: t(value) }))}
      />
      <Column gap={4}>
        {/* The full keyboard, since "k" and "tr" are letters. */}
        <TextField
          form={form}
          name="amountMinor"
          label={t("amount")}
          hint={amount ? undefined : t("amountHint")}
          autoFocus={!entry}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {amount ? (
          <AppText role="status" variant="strong" tone="accent">
            = {formatVnd(amount, currentLocale())}
          </AppText>
        ) : null}
      </Column>
      <Column gap={4}>
        <TextField form={form} name="category" label={t("category")} />
        <ChipCloud label={t("category")}>
          {categoriesOf(kind).map((label) => (
            <Chip
              key={label}
              label={label}
              selected={label === category}
              onPress={() =>
                form.setValue("category", label, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipCloud>
      </Column>
      <DateField form={form} name="date" label={t("date")} />
      <TextField form={form} name="note" kind="multiline" label={t("note")} />
    </FormScreen>
  );
}
