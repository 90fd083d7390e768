import { router, useLocalSearchParams } from "expo-router";

type Preset = Partial<Record<string, string>>;

/** Kept out of the address, which a reload would send to the server. */
const presets: Preset[] = [];

/** Opens a form for a new record with some of its fields filled in. */
export function openFilledForm(pathname: string, values: Preset): void {
  router.push(
    `${pathname}?preset=${presets.push(values) - 1}` as Parameters<typeof router.push>[0],
  );
}

export function useFormPreset(): Preset {
  return presets[Number(useLocalSearchParams<{ preset?: string }>().preset)] ?? {};
}
