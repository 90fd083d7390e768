import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBottomClearance } from "../../hooks/useBottomClearance";
import { GUTTER } from "../../ui/theme";

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are not drawn again when only this function changes: let them read their own state. */
  renderRow: (item: Item) => ReactNode;
  /** Tells rows of different heights apart, such as headers and cards. */
  kindOf?: (item: Item) => string;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** The rows shown are not yet the final ones. */
  isBusy?: boolean;
  /** Reuses drawn rows for other items, which is quicker. Only for rows that keep no state. */
  recycles?: boolean;
  rowHeight?: number;
  onEndReached?: () => void;
  ref?: Ref<LegendListRef>;
}

/** A list of any length, inside the gutters and clear of the bottom bar. */
export function List<Item>({
  items,
  keyOf,
  renderRow,
  kindOf,
  header,
  footer,
  empty,
  isBusy = false,
  recycles = false,
  rowHeight = 84,
  onEndReached,
  ref,
}: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <View aria-busy={isBusy} style={styles.frame}>
      <LegendList
        ref={ref}
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        estimatedItemSize={rowHeight}
        recycleItems={recycles}
        ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
        ListFooterComponent={footer && <View style={styles.row}>{footer}</View>}
        ListEmptyComponent={empty && <View style={styles.row}>{empty}</View>}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Legend List drops Unistyles' styles, so these are plain objects.
        style={FILL}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const FILL = { flex: 1 };

const styles = StyleSheet.create({
  frame: { flex: 1 },
  row: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
