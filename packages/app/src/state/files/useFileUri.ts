import { useValue } from "@legendapp/state/react";
import type { Attachment } from "@nhip/shared/records/attachment";
import { useEffect, useState } from "react";
import { syncStatus$ } from "../sync";
import { taskFiles } from "./taskFiles";

/** Where a photo or its thumbnail can be shown from. After a failure, each sync tries again. */
export function useFileUri(
  { id, size }: Pick<Attachment, "id" | "size">,
  part: "thumbnail" | "content",
): { uri?: string; error?: Error } {
  const [found, setFound] = useState<{ id: string; uri?: string; error?: Error }>();
  const own = found?.id === id ? found : undefined;
  const isFound = own?.uri !== undefined;
  const syncedAt = useValue(() => (isFound ? null : syncStatus$.lastSyncedAt.get()));

  useEffect(() => {
    if (isFound) return;
    let isCurrent = true;
    const files = taskFiles();
    (part === "content" ? files.content({ id, size }) : files.thumbnail(id)).then(
      (uri) => isCurrent && setFound({ id, uri }),
      (error: Error) => isCurrent && setFound({ id, error }),
    );
    return () => void (isCurrent = false);
  }, [id, size, part, isFound, syncedAt]);

  return own ?? {};
}
