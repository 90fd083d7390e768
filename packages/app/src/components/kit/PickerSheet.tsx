import { createSearch } from "@nhip/shared/search";
import { type ReactNode, useState } from "react";
import { common } from "../../strings/common";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";
import { SearchBox } from "./SearchBox";
import type { Option } from "./Segmented";
import { Sheet } from "./Sheet";

export interface PickerOption<Value> extends Option<Value> {
  hint?: string;
  leading?: ReactNode;
}

interface Props<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  chosen: readonly Value[];
  onPick: (value: Value) => unknown;
  /** Stays open after a pick. */
  multiple?: boolean;
}

const SEARCH_FROM = 9;
const MAX_SHOWN = 50;
const search = createSearch((option: PickerOption<unknown>) => [option.label, option.hint]);

export function PickerSheet<Value>({ open, ...props }: Props<Value>): ReactNode {
  return (
    <Sheet open={open} onClose={props.onClose} title={props.title}>
      <Choices {...props} />
    </Sheet>
  );
}

function Choices<Value>({
  options,
  chosen,
  onPick,
  onClose,
  multiple,
}: Omit<Props<Value>, "open">): ReactNode {
  const [query, setQuery] = useState("");
  const found = search(options, query) as PickerOption<Value>[];
  return (
    <>
      {options.length >= SEARCH_FROM && <SearchBox onSearch={setQuery} />}
      <RowGroup
        footer={
          found.length > MAX_SHOWN
            ? common("searchForMore", { count: found.length - MAX_SHOWN })
            : undefined
        }
      >
        {found.slice(0, MAX_SHOWN).map(({ value, label, hint, leading }) => (
          <ListRow
            key={String(value)}
            title={label}
            subtitle={hint}
            leading={leading}
            checked={chosen.includes(value)}
            onPress={() => {
              if (!multiple) onClose();
              return onPick(value);
            }}
          />
        ))}
      </RowGroup>
      {found.length === 0 && (
        <AppText tone="muted" center>
          {common("noMatches")}
        </AppText>
      )}
      {multiple && <Button label={common("done")} onPress={onClose} />}
    </>
  );
}
