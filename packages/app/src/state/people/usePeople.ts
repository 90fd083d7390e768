import { duePeople } from "@nhip/shared/people/keepInTouch";
import type { Person } from "@nhip/shared/people/records";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useDebounce } from "use-debounce";
import type { Loading } from "../../components/records/RecordList";
import { useToday } from "../clock";
import { useRecords } from "../records";
import { loadClosest, loadDue, people, SCREENFUL } from "./records";

type Loaded = Loading & { records: readonly Person[] };

/** Nobody is on this shelf. It stops being loaded when a restore or a sign-out empties memory. */
const EMPTY_SHELF = "empty";
const NOBODY: readonly Person[] = [];
const DRAWING_MS = 300;

/** Whoever is in memory, once `load` has read its part. */
function usePart(load: (part: string) => Promise<void>, part: string): Loaded {
  const store = useRecords(people, EMPTY_SHELF);
  const [outcome, setOutcome] = useState<"ready" | "failed">();
  const [attempt, setAttempt] = useState(0);
  const isOpen = store.status === "ready";

  useEffect(() => {
    if (!isOpen) return;
    let isCurrent = true;
    load(part).then(
      () => isCurrent && setOutcome("ready"),
      () => isCurrent && setOutcome("failed"),
    );
    return () => {
      isCurrent = false;
      setOutcome(undefined);
    };
  }, [load, part, isOpen, attempt]);

  const status = isOpen ? (outcome ?? "loading") : store.status;
  return {
    records: useSyncExternalStore(people.subscribe, () =>
      status === "ready" ? people.all() : NOBODY,
    ),
    status,
    retry() {
      store.retry();
      setAttempt(attempt + 1);
    },
  };
}

export function useDuePeople(): Loaded {
  const today = useToday();
  const loaded = usePart(loadDue, today);
  return { ...loaded, records: duePeople(loaded.records, today) };
}

/** Everyone: the closest at once, and the rest as soon as those are shown. */
export function usePeople(): Loaded & { isComplete: boolean } {
  const closest = usePart(loadClosest, "");
  const isReady = closest.status === "ready";
  const [isDrawn] = useDebounce(isReady, DRAWING_MS);
  const wantsRest = isReady && (isDrawn || closest.records.length < SCREENFUL);
  const rest = useRecords(people, wantsRest ? undefined : EMPTY_SHELF);
  if (rest.status === "failed") return { ...rest, isComplete: false };
  return { ...closest, isComplete: wantsRest && rest.status === "ready" };
}
