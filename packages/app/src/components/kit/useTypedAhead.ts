import { useLayoutEffect, useRef, useState } from "react";

interface Typing {
  value: string;
  onChange: (value: string) => void;
}

/**
 * Shows what is typed at once, for a box whose value comes back late. A sheet's content is drawn a
 * render after its owner, and a box that is reset to older text loses letters.
 */
export function useTypedAhead({ value, onChange }: Typing): Typing {
  const [text, setText] = useState(value);
  const awaited = useRef<string[]>([]);
  useLayoutEffect(() => {
    const index = awaited.current.indexOf(value);
    awaited.current = index < 0 ? [] : awaited.current.slice(index + 1);
    if (index < 0) setText(value);
  }, [value]);
  return {
    value: text,
    onChange(next) {
      awaited.current.push(next);
      setText(next);
      onChange(next);
    },
  };
}
