import { useState } from "react";

export interface Progress {
  stage: "reading" | "encrypting" | "decrypting" | "checking" | "restoring";
  fraction: number;
}

/** Resolves once the screen has had its turn to draw. */
export type Report = (stage: Progress["stage"], fraction: number) => Promise<void>;

/** `progress` is set while a job passed to `track` runs. */
export function useProgress(): {
  progress: Progress | undefined;
  track<T>(job: (report: Report) => Promise<T>): Promise<T>;
} {
  const [progress, setProgress] = useState<Progress>();
  const report: Report = (stage, fraction) => {
    setProgress({ stage, fraction });
    return new Promise((resolve) => setTimeout(resolve, 16));
  };
  return { progress, track: (job) => job(report).finally(() => setProgress(undefined)) };
}
