import { type ReactNode, useState } from "react";
import { common } from "../../strings/common";
import { Chip } from "../kit/Chip";
import { Strip } from "../kit/Strip";

type Test<T> = (record: T) => boolean;

/** A row of chips, "All" and then one for each labelled test. */
export function useChipFilter<T>(tests: [label: string, test: Test<T>][]): {
  chips: ReactNode;
  test: Test<T> | undefined;
} {
  const [chosen, setChosen] = useState<string>();
  const test = tests.find(([label]) => label === chosen)?.[1];
  const chips = (
    <Strip>
      <Chip label={common("all")} selected={!test} onPress={() => setChosen(undefined)} />
      {tests.map(([label]) => (
        <Chip
          key={label}
          label={label}
          selected={label === chosen}
          onPress={() => setChosen(label)}
        />
      ))}
    </Strip>
  );
  return { chips, test };
}
