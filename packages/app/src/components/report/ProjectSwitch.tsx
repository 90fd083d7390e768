import { useValue } from "@legendapp/state/react";
import { can } from "@nhip/shared/records/rights";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useNamedRecords } from "../../state/admin/namedRecords";
import { useViewer } from "../../state/session";
import { workFilter$ } from "../../state/work/filter";
import { t } from "../../strings/reportPanel";
import { Chip } from "../kit/Chip";
import { Column, Row } from "../kit/Layout";
import { PickerSheet } from "../kit/PickerSheet";
import { SectionLabel } from "../kit/SectionLabel";
import { projectOptions } from "./projectOptions";

const MAX_CHIPS = 7;

interface Props {
  companyId: string;
  /** Opens a project's form; "new" adds one. */
  onEdit: (projectId: string) => void;
}

export function ProjectSwitch({ companyId, onEdit }: Props): ReactNode {
  const chosenId = useValue(workFilter$.projectId);
  const projects = useNamedRecords("projects", companyId).records;
  const viewer = useViewer(companyId);
  const [picking, setPicking] = useState(false);
  const options = projectOptions(projects);
  const chips = options.filter(
    ({ value, hint: isArchived }, index) =>
      value === chosenId || (index < MAX_CHIPS && !isArchived),
  );
  const chosen = projects.find(({ id }) => id === chosenId);
  const choose = (id: string | null): void => workFilter$.projectId.set(id);

  return (
    <Column gap={2}>
      <SectionLabel>{t("project")}</SectionLabel>
      <Row wrap role="group" aria-label={t("project")} style={styles.chips}>
        {chips.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === chosenId}
            onPress={() => choose(value)}
          />
        ))}
        {chips.length < options.length && (
          <Chip label={t("moreProjects")} onPress={() => setPicking(true)} />
        )}
        <Chip icon="add" label={t("newProject")} onPress={() => onEdit("new")} />
        {chosen && can(viewer, "edit", "projects", chosen) && (
          <Chip icon="create-outline" label={t("editProject")} onPress={() => onEdit(chosen.id)} />
        )}
      </Row>
      <PickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t("project")}
        options={options}
        chosen={[chosenId]}
        onPick={choose}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
