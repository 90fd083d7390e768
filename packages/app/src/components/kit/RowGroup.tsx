import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./AppText";
import { Column } from "./Layout";
import { SectionLabel } from "./SectionLabel";

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A rounded group of `ListRow`s with hairlines between them. */
export function RowGroup({ title, footer, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Column gap={6}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.hairline} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <AppText variant="caption" tone="muted">
          {footer}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: {
    overflow: "hidden",
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  hairline: { height: 1, marginLeft: 14, backgroundColor: theme.colors.border },
}));
