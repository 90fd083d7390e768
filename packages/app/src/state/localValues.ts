import { followedReadonly } from "@nhip/sync/records/followed";
import { type LoadStatus, useFoundRecord } from "../hooks/useRecords";
import { session } from "./deviceSession";

/** A value of the signed-in user's that stays on this device and out of backups. It must be JSON. */
export interface LocalValue<T> {
  name: string;
  initial: T;
  read(): Promise<T>;
  /** Resolves once the value is on disk. */
  set(value: T): Promise<void>;
}

const values = followedReadonly(() => session.current?.values, session.switches.add);

export function localValue<T>(name: string, initial: T): LocalValue<T> {
  return {
    name,
    initial,
    async read() {
      const stored = await values.find(name);
      return stored ? (stored.value as T) : initial;
    },
    set: async (value) => session.signedIn().values.set(name, value),
  };
}

/** `value` is the initial one until `status` is "ready". */
export function useLocalValue<T>({ name, initial }: LocalValue<T>): {
  value: T;
  status: LoadStatus;
} {
  const { record, status } = useFoundRecord(values, name);
  return { value: record ? (record.value as T) : initial, status };
}
