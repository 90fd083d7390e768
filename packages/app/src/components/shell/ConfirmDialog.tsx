import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { answerQuestion, question$ } from "../../state/confirm";
import { common } from "../../strings/common";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Column, Row } from "../kit/Layout";

export function ConfirmDialog(): ReactNode {
  const question = useValue(question$);
  if (!question) return null;
  const alternatives = [question.alternative ?? []].flat();
  const cancel = (): void => answerQuestion(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={cancel}
    >
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={question.title} style={styles.dialog}>
          <ScrollView>
            <Column>
              <AppText role="heading" variant="heading">
                {question.title}
              </AppText>
              {question.message ? <AppText tone="muted">{question.message}</AppText> : null}
              {alternatives.map((alternative) => (
                <Button
                  key={alternative.label}
                  look="soft"
                  label={alternative.label}
                  onPress={() => {
                    cancel();
                    alternative.onPress();
                  }}
                />
              ))}
            </Column>
          </ScrollView>
          <Row wrap>
            <Button
              grow
              look="quiet"
              label={question.cancelLabel ?? common("cancel")}
              onPress={cancel}
            />
            {question.confirmLabel ? (
              <Button
                grow
                look={question.destructive ? "danger" : "primary"}
                label={question.confirmLabel}
                onPress={() => answerQuestion(true)}
              />
            ) : null}
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    flex: 1,
    padding: 24,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "85%",
    padding: 20,
    gap: 20,
    borderRadius: theme.radius.sheet,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
}));
