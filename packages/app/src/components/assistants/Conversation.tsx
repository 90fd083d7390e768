import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { GUTTER } from "../../ui/theme";
import { KeyboardAvoidingView } from "../kit/keyboardViews";

interface Props {
  children: ReactNode;
  composer: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolling content over a composer, both above the keyboard. */
export function Conversation({ children, composer, ref }: Props): ReactNode {
  const { rt } = useUnistyles();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-rt.insets.bottom}
      style={FILL}
    >
      <ScrollView
        ref={ref}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={GROW}
      >
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {composer}
    </KeyboardAvoidingView>
  );
}

const FILL = { flex: 1 };
const GROW = { flexGrow: 1 };

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingTop: 4, paddingBottom: 16, paddingHorizontal: GUTTER },
});
