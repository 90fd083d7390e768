/** Facts on one line; empty ones are skipped. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}
