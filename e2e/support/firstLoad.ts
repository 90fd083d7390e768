import type { Page } from "@playwright/test";

/** All that the page has fetched once its fonts are in, as compressed. The offline copy comes later. */
export function firstLoadBytes(page: Page): Promise<number> {
  return page.evaluate(async () => {
    await Promise.all(Array.from(document.fonts, (font) => font.load()));
    return ["navigation", "resource"]
      .flatMap((type) => performance.getEntriesByType(type) as PerformanceResourceTiming[])
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0);
  });
}
