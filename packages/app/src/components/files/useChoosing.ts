import { useEffect, useRef, useState } from "react";
import { type ChosenFile, chooseFiles, type FileSource } from "../../services/chooseFiles";

export interface Choice {
  files: readonly ChosenFile[];
  onChange: (files: ChosenFile[]) => void;
}

export interface Choosing {
  isPreparing: boolean;
  /** Whatever is sent before this would go without the files just picked. */
  whenPrepared(): Promise<void>;
  choose(source: FileSource): Promise<void>;
}

/** Adds to the files as they stand when the picker closes, which may be long after it opened. */
export function useChoosing(choice: Choice): Choosing {
  const [isPreparing, setPreparing] = useState(false);
  const latest = useRef(choice);
  useEffect(() => void (latest.current = choice));
  const preparing = useRef<Promise<void>>(undefined);

  function choose(source: FileSource): Promise<void> {
    const adding: Promise<void> = chooseFiles(source, () => {
      preparing.current = adding.catch(() => {});
      setPreparing(true);
    })
      .then((added) => latest.current.onChange([...latest.current.files, ...added]))
      .finally(() => setPreparing(false));
    return adding;
  }

  return { isPreparing, choose, whenPrepared: async () => preparing.current };
}

export const SOURCE_ICONS = [
  ["camera", "camera-outline"],
  ["gallery", "images-outline"],
  ["document", "attach"],
] as const;
