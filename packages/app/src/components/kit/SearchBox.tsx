import { type ReactNode, type Ref, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { common } from "../../strings/common";
import { Input } from "./Input";

interface Props {
  /** Gets the first key at once, and the rest when typing pauses. */
  onSearch: (query: string) => void;
  placeholder?: string;
  ref?: Ref<{ focus(): void }>;
}

export function SearchBox({ onSearch, placeholder, ref }: Props): ReactNode {
  const [text, setText] = useState("");
  const search = useDebouncedCallback(onSearch, 120, { leading: true });
  return (
    <Input
      ref={ref}
      kind="search"
      label={common("search")}
      placeholder={placeholder ?? common("search")}
      maxLength={200}
      value={text}
      onChange={(next) => {
        setText(next);
        search(next.trim());
      }}
    />
  );
}
