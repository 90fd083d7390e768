import { useLocalSearchParams, useNavigation } from "expo-router";

/** A module's open page, kept in the address as `?page=` so that links and reloads reach it. */
export function usePage<const Key extends string>(
  keys: readonly [Key, ...Key[]],
): [Key, (key: Key) => void] {
  const { page } = useLocalSearchParams<{ page?: string }>();
  // The screen's own, so that its page can turn while a form covers it.
  const navigation = useNavigation<{ setParams(params: { page: Key }): void }>();
  return [
    keys.find((key) => key === page) ?? keys[0],
    (key) => navigation.setParams({ page: key }),
  ];
}
