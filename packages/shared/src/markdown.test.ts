import { expect, test } from "vitest";
import { disarmMarkdown } from "./markdown";

test.each([
  ["[a](javascript:alert(1))", "[a]\\(javascript:alert(1))"],
  ["[a]( javascript:x)", "[a]\\( javascript:x)"],
  ["![a](https://example.com/a.png)", "!\\[a](https://example.com/a.png)"],
  ["[a]: javascript:x", "[a]\\: javascript:x"],
  ["<javascript:x>", "\\<javascript:x>"],
  ["\\\\<ab:c>", "\\\\\\<ab:c>"],
  ["2*3*4 m, 2m*3m*4m", "2\\*3\\*4 m, 2m\\*3m\\*4m"],
  // Only seemingly code, since a blank line ends a span.
  ["`a\n\n![a](/a.png) <ab:c>`", "`a\n\n!\u2060[a]\u2060(/a.png) <\u2060ab:c>`"],
])("%s becomes text", (markdown, disarmed) => {
  expect(disarmMarkdown(markdown)).toBe(disarmed);
});

test("ordinary Markdown is left alone", () => {
  const markdown = "# Tiêu đề\n- [ ] 1 < 2\n[web](https://example.com) [gọi](tel:0912) \\<b>";
  expect(disarmMarkdown(markdown)).toBe(markdown);
});

test("formulas in code are left alone, and so is emphasis", () => {
  const markdown = "`IF(A1<5,1,0)` `IF(A1<B1,2*3*4)` *nghiêng* **đậm**\n```\nA1<B1*2\n```";
  expect(disarmMarkdown(markdown)).toBe(markdown);
});
