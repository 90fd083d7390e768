import { render, screen } from "@testing-library/react-native";
import { StyleSheet as PlainStyles, Text } from "react-native";
import { StyleSheet, UnistylesRuntime } from "react-native-unistyles";

// Unistyles works out styles in C++, so this sets the insets of its own stand-in.
const INSETS = { top: 59, bottom: 34 };
Object.assign(UnistylesRuntime.insets, INSETS);
StyleSheet.create((_theme, rt) => ({ insets: Object.assign(rt.insets, INSETS) }));
const { Page } = require("../kit/Page");
const { Footer } = require("./Footer");
const { Screen } = require("./Screen");

/** The room that the views around a text leave at one edge. */
function roomAround(text, edge) {
  let room = 0;
  for (let node = screen.getByText(text); node; node = node.parent) {
    if (typeof node.type !== "string") continue;
    room += PlainStyles.flatten([node.props.style, node.props.contentContainerStyle])[edge] ?? 0;
  }
  return room;
}

test("a screen's title, last line and footer keep clear of the notch and home bar", () => {
  render(
    <Screen title="Title" compact>
      <Page>
        <Text>Last line</Text>
      </Page>
      <Footer>
        <Text>Save</Text>
      </Footer>
    </Screen>,
  );
  expect(roomAround("Title", "paddingTop")).toBeGreaterThanOrEqual(INSETS.top);
  for (const text of ["Last line", "Save"])
    expect(roomAround(text, "paddingBottom")).toBeGreaterThanOrEqual(INSETS.bottom);
});
