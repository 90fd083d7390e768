import { act, render, screen } from "@testing-library/react-native";
import { ExpoRoot, router, Stack } from "expo-router";
import { inMemoryContext } from "expo-router/build/testing-library/context-stubs";
import { useState } from "react";
import { BackHandler } from "react-native";
import { Sheet } from "./Sheet";

jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));

function Panel() {
  const [open, setOpen] = useState(true);
  return <Sheet open={open} title="Panel" onClose={() => setOpen(false)} />;
}

function openPanel() {
  const routes = { _layout: () => <Stack />, index: Panel, task: () => null };
  render(<ExpoRoot context={inMemoryContext(routes)} location="/" />);
  expect(panel()).toHaveLength(1);
}

const panel = () => screen.queryAllByText("Panel", { includeHiddenElements: true });

test("a sheet closes when another screen opens over its own", () => {
  openPanel();
  act(() => router.push("/task"));
  expect(panel()).toHaveLength(0);
});

test("Android's Back closes the sheet, and goes no further", () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  openPanel();
  let handled;
  act(() => void (handled = listen.mock.calls.reverse().some(([, onBack]) => onBack())));
  expect(handled).toBe(true);
  expect(panel()).toHaveLength(0);
});
