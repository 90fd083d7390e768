import { act, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { ExpoRoot } from "expo-router";
import requireContext from "expo-router/build/testing-library/require-context-ponyfill";
import { AppState, Linking } from "react-native";
import { overHttp } from "./http";

const WINDOW = { x: 0, y: 0, width: 390, height: 800 };

export const routes = requireContext(`${__dirname}/../app`);

/** Starts the whole app, as its entry file does. */
export function launchApp() {
  axios.defaults.adapter = overHttp;
  AppState.currentState = "active";
  render(<ExpoRoot context={routes} location="/" />);
}

/** The system hands the running app a link. */
export function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  act(() => void listener({ url }));
}

/** Lists draw no rows until they are told their size. */
const measured = new WeakSet();
function measureLists() {
  for (const { props, _fiber } of screen.UNSAFE_root.findAllByType("RCTScrollView")) {
    if (measured.has(_fiber.stateNode)) continue;
    measured.add(_fiber.stateNode);
    props.onLayout?.({ nativeEvent: { layout: WINDOW }, persist() {} });
  }
}

/** Lets the app run until `check` stops throwing, and at least once. */
export async function until(check) {
  // Counted, not timed: one turn can wait a minute for Babel.
  for (let turn = 0; ; turn++) {
    await act(async () => {
      measureLists();
      await new Promise((resolve) => setTimeout(resolve, 20));
    });
    try {
      return await check();
    } catch (error) {
      if (turn === 1000) throw error;
    }
  }
}

/** The text on a drawn screen. As on a phone, a string outside a `Text` is an error. */
export function textOf(node, isInText = false) {
  if (typeof node === "string") {
    if (!isInText) throw new Error(`"${node}" is drawn outside a Text`);
    return node;
  }
  if (node.type === "EnrichedMarkdownText") return node.props.markdown;
  if (node.type === "TextInput") return node.props.value ?? "";
  const holdsText = typeof node.type === "string" ? node.type.endsWith("Text") : isInText;
  return node.children.map((child) => textOf(child, holdsText)).join(holdsText ? "" : "\n");
}

/** The screen at the top of the stack. */
export function topScreen() {
  return screen.UNSAFE_root.findAllByType("RNSScreen").at(-1);
}
