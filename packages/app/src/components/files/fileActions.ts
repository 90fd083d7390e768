import type { Attachment } from "@nhip/shared/records/attachment";
import { openFile } from "../../services/openFile";
import { confirmDelete } from "../../state/confirm";
import { taskFiles } from "../../state/files/taskFiles";
import { companyRecords } from "../../state/records";

export async function saveFile({
  id,
  name,
  type,
  size,
}: Pick<Attachment, "id" | "name" | "type" | "size">): Promise<void> {
  await openFile({ uri: await taskFiles().content({ id, size }), name, type });
}

export async function askAndRemove({ id, name }: Attachment): Promise<void> {
  if (await confirmDelete(name)) await companyRecords("attachments").remove(id);
}
