import { useValue } from "@legendapp/state/react";
import type { Attachment } from "@nhip/shared/records/attachment";
import type { ReactNode } from "react";
import { fileProgress$ } from "../../state/files/taskFiles";
import { t } from "../../strings/files";
import { ProgressBar } from "../kit/ProgressBar";

/** Shows while the file is being sent or fetched. */
export function FileProgress({ file: { id, name } }: { file: Attachment }): ReactNode {
  const fraction = useValue(fileProgress$[id]!);
  return fraction === undefined ? null : (
    <ProgressBar label={t("moving", { name })} fraction={fraction} />
  );
}
