import type { ReactNode } from "react";
import { t } from "../../strings/files";
import { Chip } from "../kit/Chip";
import { Column, Row } from "../kit/Layout";
import { ChosenFiles } from "./ChosenFiles";
import { type Choice, SOURCE_ICONS, useChoosing } from "./useChoosing";

/** Photos and files for a form or sheet to send with `attachFiles`. */
export function FilesField(choice: Choice): ReactNode {
  const { isPreparing, choose } = useChoosing(choice);
  return (
    <Column gap={4}>
      <ChosenFiles {...choice} isPreparing={isPreparing} />
      <Row wrap>
        {SOURCE_ICONS.map(([source, icon]) => (
          <Chip key={source} icon={icon} label={t(source)} onPress={() => choose(source)} />
        ))}
      </Row>
    </Column>
  );
}
