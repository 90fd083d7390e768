import type { Member } from "@nhip/shared/api/accounts";
import type { RecordOf } from "@nhip/shared/records/resources";
import { companyRecords, memberRecords, useRecords } from "../../state/records";
import { useMemberChoice } from "../../state/work/memberChoices";
import { common } from "../../strings/common";
import type { Option } from "../kit/Segmented";
import type { PlainType } from "./kind";
import { compareText } from "./ordering";

type Options = Option<string | null>[];

function byLabel(options: Options): Options {
  return options.sort((first, second) => compareText(first.label, second.label));
}

export function orNone(options: Options): Options {
  return [{ value: null, label: common("none") }, ...options];
}

/** Whoever is chosen now is among them, even if they have left. */
export function useMemberOptions(
  companyId: string,
  chosenId: string | null,
  test: (member: Member) => boolean = () => true,
): Options {
  const choiceOf = useMemberChoice(companyId);
  const ids = useRecords(memberRecords)
    .records.filter((member) => member.companyId === companyId && test(member))
    .map(({ userId }) => userId);
  return byLabel([...new Set(ids.concat(chosenId ?? []))].map(choiceOf));
}

/** A company's records as choices. One whose label is undefined is left out. */
export function useRecordOptions<R extends PlainType>(
  type: R,
  companyId: string,
  labelOf: (record: RecordOf<R>) => string | undefined,
): Options {
  const { records } = useRecords(companyRecords(type));
  return byLabel(
    records.flatMap((record) => {
      const label = record.companyId === companyId && labelOf(record);
      return label ? [{ value: record.id, label }] : [];
    }),
  );
}
