import { useEffect, useRef, useState } from "react";
import { type ChosenFile, chooseFiles, type FileSource } from "../../services/chooseFiles";

export interface Choice {
  files: readonly ChosenFile[];
  onChange: (files: ChosenFile[]) => void;
}

/** Adds to the files as they stand when the picker closes, which may be long after it opened. */
export function useChoosing(choice: Choice): {
  isPreparing: boolean;
  choose(source: FileSource): Promise<void>;
} {
  const [isPreparing, setPreparing] = useState(false);
  const latest = useRef(choice);
  useEffect(() => void (latest.current = choice));
  return {
    isPreparing,
    choose: (source) =>
      chooseFiles(source, () => setPreparing(true))
        .then((added) => latest.current.onChange([...latest.current.files, ...added]))
        .finally(() => setPreparing(false)),
  };
}

export const SOURCE_ICONS = [
  ["camera", "camera-outline"],
  ["gallery", "images-outline"],
  ["document", "attach"],
] as const;
