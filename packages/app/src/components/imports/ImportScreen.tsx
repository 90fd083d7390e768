import type { SheetRow } from "@nhip/shared/api/imports";
import { type ReactNode, useState } from "react";
import { goBack } from "../../services/navigation";
import { messageOf, showToast } from "../../services/toast";
import type { Keyed, SheetImport } from "../../state/imports/useSheet";
import { common } from "../../strings/common";
import { t } from "../../strings/imports";
import { joinFacts } from "../../ui/joinFacts";
import { useDiscardGuard } from "../forms/useDiscardGuard";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { Chip } from "../kit/Chip";
import { EmptyState } from "../kit/EmptyState";
import { IconButton } from "../kit/IconButton";
import { Column, Row as Line } from "../kit/Layout";
import { List } from "../kit/List";
import { Sheet } from "../kit/Sheet";
import { Footer } from "../shell/Footer";
import { Screen } from "../shell/Screen";
import { ChooseSheet } from "./ChooseSheet";
import { ColumnChoices } from "./ColumnChoices";
import { RowCard, type RowText } from "./RowCard";

interface Props<Row> {
  title: string;
  companyName: string;
  sheet: SheetImport<Row>;
  describe: (row: Row) => RowText;
  renderEditor: (row: Keyed<Row>, close: () => void) => ReactNode;
  /** Controls above the rows, and what they add to the request that saves. */
  options?: { controls: ReactNode; values: object };
}

/** Choose a sheet, check its rows, save. */
export function ImportScreen<Row extends SheetRow>({
  title,
  companyName,
  sheet,
  describe,
  renderEditor,
  options,
}: Props<Row>): ReactNode {
  const { kind, opened } = sheet;
  const [onlyDoubtful, setOnlyDoubtful] = useState(false);
  const [editedKey, setEditedKey] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const liftGuard = useDiscardGuard(sheet.isCorrected);
  const frame = {
    compact: true,
    guide: "admin",
    title,
    subtitle: joinFacts(companyName, opened?.source.name),
  };
  if (!opened)
    return (
      <Screen {...frame}>
        <ChooseSheet kind={kind} open={sheet.open} />
      </Screen>
    );

  const { rows, source } = opened;
  const doubtful = rows.filter(({ problems }) => problems.length > 0);
  const isFiltered = onlyDoubtful && doubtful.length > 0;
  const count = rows.filter(({ skip }) => !skip).length;
  const edited = rows.find(({ key }) => key === editedKey);
  const closeEditor = (): void => setEditedKey(undefined);

  async function save(): Promise<void> {
    setFailure(undefined);
    const { added, existing, refused } = await sheet.save(options?.values);
    showToast(
      joinFacts(
        t(`${kind}Saved`, { count: added }),
        existing > 0 && t("existing", { count: existing }),
      ),
    );
    if (refused.length > 0) {
      setOnlyDoubtful(true);
      return setFailure(t("refused", { count: refused.length }));
    }
    liftGuard(true);
    goBack();
  }

  return (
    <Screen
      {...frame}
      actions={
        <IconButton icon="folder-open-outline" label={t("otherFile")} onPress={sheet.close} />
      }
    >
      <List
        items={isFiltered ? doubtful : rows}
        keyOf={({ key }) => key}
        renderRow={(row) => (
          <RowCard row={row} {...describe(row)} onPress={() => setEditedKey(row.key)} />
        )}
        header={
          <Column gap={12}>
            <ColumnChoices
              {...opened}
              kind={kind}
              onChange={(choices) => sheet.open(source, choices)}
            />
            {options?.controls}
            {doubtful.length > 0 && (
              <Line wrap>
                <Chip
                  label={common("all")}
                  count={rows.length}
                  selected={!isFiltered}
                  onPress={() => setOnlyDoubtful(false)}
                />
                <Chip
                  label={t("toCheck")}
                  count={doubtful.length}
                  selected={isFiltered}
                  onPress={() => setOnlyDoubtful(true)}
                />
              </Line>
            )}
          </Column>
        }
        empty={<EmptyState icon="grid-outline" title={t("noRows")} hint={t("noRowsHint")} />}
      />
      <Footer>
        {failure && <Banner tone="danger" icon="alert-circle-outline" text={failure} />}
        <Button
          label={count > 0 ? t(`${kind}Save`, { count }) : t("nothingNew")}
          disabled={count === 0}
          onPress={() => save().catch((error: unknown) => setFailure(messageOf(error)))}
        />
      </Footer>
      {edited && (
        <Sheet open title={t("row", { line: edited.line })} onClose={closeEditor}>
          {renderEditor(edited, closeEditor)}
        </Sheet>
      )}
    </Screen>
  );
}
