import { isPhoto } from "@nhip/shared/records/attachment";
import type { Task } from "@nhip/shared/records/task";
import { type ReactNode, useState } from "react";
import { companyRecords, useRecordsWhere } from "../../../state/records";
import { PhotoGrid } from "../../files/PhotoGrid";
import { PhotoViewer } from "../../files/PhotoViewer";

/** What the assignee has added since handing in, so that the reviewer sees it before answering. */
export function HandedInPhotos({ task, since }: { task: Task; since: string }): ReactNode {
  const { records } = useRecordsWhere(companyRecords("attachments"), "taskId", task.id);
  const [openId, setOpenId] = useState<string>();
  const photos = records
    .filter((file) => isPhoto(file) && file.creatorId === task.assigneeId)
    .filter(({ createdAt }) => Date.parse(createdAt) >= Date.parse(since))
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  return (
    <>
      <PhotoGrid photos={photos} onOpen={setOpenId} />
      <PhotoViewer
        photos={photos}
        openId={openId}
        onOpen={setOpenId}
        captionOf={() => task.title}
        mayRemove={() => false}
      />
    </>
  );
}
