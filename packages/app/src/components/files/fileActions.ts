import type { Attachment } from "@nhip/shared/records/attachment";
import { openFile } from "../../services/openFile";
import { confirmDelete } from "../../state/confirm";
import { taskFiles } from "../../state/files/taskFiles";
import { companyRecords } from "../../state/records";

export async function saveFile({
  id,
  name,
  type,
}: Pick<Attachment, "id" | "name" | "type">): Promise<void> {
  await openFile({ uri: await taskFiles().content(id), name, type });
}

export async function askAndRemove({ id, name }: Attachment): Promise<void> {
  if (await confirmDelete(name)) await companyRecords("attachments").remove(id);
}
