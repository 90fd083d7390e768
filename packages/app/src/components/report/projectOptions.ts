import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import type { RecordOf } from "@nhip/shared/records/resources";
import { t } from "../../strings/reportPanel";
import type { PickerOption } from "../kit/PickerSheet";

type Project = RecordOf<"projects">;

/** Every way to filter by project, with the archived ones last. */
export function projectOptions(
  projects: readonly Project[],
  hintOf?: (project: Project) => string | undefined,
): PickerOption<string | null>[] {
  return [
    { value: null, label: t("allProjects") },
    ...projects
      .filter(({ archived }) => !archived)
      .map((project) => ({ value: project.id, label: project.name, hint: hintOf?.(project) })),
    { value: NO_PROJECT, label: t("noProject") },
    ...projects
      .filter(({ archived }) => archived)
      .map(({ id, name }) => ({ value: id, label: name, hint: t("archived") })),
  ];
}
