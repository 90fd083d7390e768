import { findLinks } from "@nhip/shared/links";
import type { Span } from "@nhip/shared/reading/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { openLink } from "../../services/links";
import { AppText } from "./AppText";

interface Props {
  text: string;
  /** Parts to pick out, such as the names of people. */
  marks?: readonly Span[];
}

/** What someone wrote, as text, with its web addresses made tappable. */
export function LinkedText({ text, marks = [] }: Props): ReactNode {
  const spans: (Span & { url?: string })[] = [...findLinks(text), ...marks];
  const parts: ReactNode[] = [];
  let drawn = 0;
  for (const { start, end, url } of spans.sort((a, b) => a.start - b.start)) {
    if (start < drawn) continue;
    const part = text.slice(start, end);
    parts.push(
      text.slice(drawn, start),
      url ? (
        <AppText
          key={start}
          role="link"
          tone="accent"
          onPress={() => openLink(url)}
          style={styles.link}
        >
          {part}
        </AppText>
      ) : (
        <AppText key={start} variant="strong" tone="accent">
          {part}
        </AppText>
      ),
    );
    drawn = end;
  }
  return (
    <AppText selectable>
      {parts}
      {text.slice(drawn)}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
