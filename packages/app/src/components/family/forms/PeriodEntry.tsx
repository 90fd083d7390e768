import {
  CELL_COUNT,
  cellAt,
  CELLS_PER_PART,
  type PeriodGrid,
} from "@nhip/shared/family/periodGrid";
import { PARTS } from "@nhip/shared/family/periods";
import { type FamilyMember, PERIODS_PER_PART } from "@nhip/shared/family/records";
import { type ReactNode, useState } from "react";
import { formText } from "../../../strings/familyForms";
import { AppText } from "../../kit/AppText";
import { Button } from "../../kit/Button";
import { Column, Row } from "../../kit/Layout";
import { Segmented } from "../../kit/Segmented";
import { PeriodCells } from "./PeriodCells";
import { SubjectChips } from "./SubjectChips";

interface Props extends Pick<PeriodGrid, "subjects" | "periods"> {
  member: FamilyMember;
  onBells: () => void;
  suggestions: readonly string[];
  onChange: (subjects: PeriodGrid["subjects"]) => void;
}

/** Each tap on a subject fills the marked cell and moves on, so a lesson costs one tap. */
export function PeriodEntry({ suggestions, onChange, ...grid }: Props): ReactNode {
  const [cursor, setCursor] = useState(0);
  const { part, period } = cellAt(cursor);
  const advance = (cells: number): void => setCursor((cursor + cells) % CELL_COUNT);

  function fill(subject: string | null): void {
    onChange(grid.subjects.map((old, index) => (index === cursor ? subject : old)));
    if (cursor < CELL_COUNT - 1) advance(1);
  }

  return (
    <Column>
      <Segmented
        label={formText("partOfDay")}
        options={PARTS.map((value) => ({ value, label: formText(value) }))}
        value={part}
        onChange={(value) => setCursor(PARTS.indexOf(value) * CELLS_PER_PART)}
      />
      <PeriodCells {...grid} cursor={cursor} onCursor={setCursor} />
      <Row>
        <Button grow look="quiet" label={formText("leaveEmpty")} onPress={() => fill(null)} />
        <Button
          grow
          look="quiet"
          label={formText("nextDay")}
          onPress={() => advance(PERIODS_PER_PART - period)}
        />
      </Row>
      <SubjectChips subjects={suggestions} onPick={fill} />
      <AppText variant="caption" tone="muted">
        {formText("gridHint")}
      </AppText>
    </Column>
  );
}
