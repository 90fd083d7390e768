import { router, useLocalSearchParams } from "expo-router";

/** A module's open page, kept in the address as `?page=` so that links and reloads reach it. */
export function usePage<const Key extends string>(
  keys: readonly [Key, ...Key[]],
): [Key, (key: Key) => void] {
  const { page } = useLocalSearchParams<{ page?: string }>();
  return [keys.find((key) => key === page) ?? keys[0], (key) => router.setParams({ page: key })];
}
