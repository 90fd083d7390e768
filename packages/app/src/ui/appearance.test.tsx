import { Appearance } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { preferences$ } from "../state/preferences";
import { followAppearance } from "./appearance";

test("a chosen theme reaches what the system draws, and can be handed back to it", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  const setTheme = jest.spyOn(UnistylesRuntime, "setTheme");
  followAppearance();
  preferences$.theme.set("dark");
  preferences$.theme.set("system");
  expect(setColorScheme.mock.calls.flat()).toEqual(["dark", "unspecified"]);
  expect(setTheme.mock.calls.flat()).toEqual(["light", "dark", "light"]);
});
