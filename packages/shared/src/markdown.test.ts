import { expect, test } from "vitest";
import { disarmMarkdown } from "./markdown";

test.each([
  ["[a](javascript:alert(1))", "[a]\\(javascript:alert(1))"],
  ["[a]( javascript:x)", "[a]\\( javascript:x)"],
  ["![a](https://example.com/a.png)", "!\\[a](https://example.com/a.png)"],
  ["[a]: javascript:x", "[a]\\: javascript:x"],
  ["<script>x</script>", "\\<script>x\\</script>"],
  ["\\\\<b>", "\\\\\\<b>"],
])("%s becomes text", (markdown, disarmed) => {
  expect(disarmMarkdown(markdown)).toBe(disarmed);
});

test("ordinary Markdown is left alone", () => {
  const markdown = "# Tiêu đề\n- [ ] 1 < 2\n[web](https://example.com) [gọi](tel:0912) \\<b>";
  expect(disarmMarkdown(markdown)).toBe(markdown);
});
