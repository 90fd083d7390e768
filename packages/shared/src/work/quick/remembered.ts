import type { QuickContext } from "./types";

const MOST_LINES = 2000;

/** The preview is read again at each keystroke, when all its lines but one are as they were. */
export function remembered<Result>(
  read: (line: string, context: QuickContext) => Result,
): (line: string, context: QuickContext) => Result {
  const byMembers = new WeakMap<QuickContext["members"], Map<string, Result>>();
  return (line, context) => {
    const known = byMembers.get(context.members) ?? new Map<string, Result>();
    byMembers.set(context.members, known);
    const key = context.today + line;
    if (known.size > MOST_LINES) known.clear();
    if (!known.has(key)) known.set(key, read(line, context));
    return known.get(key)!;
  };
}
