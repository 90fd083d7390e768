import { fireEvent, render, screen } from "@testing-library/react-native";
import { useNetworkState } from "expo-network";
import { Linking, Platform } from "react-native";
import { openDirections } from "../../services/maps";
import { PlaceMap } from "./PlaceMap";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { hasMap: { ios: true, android: true } } },
}));
jest.mock("react-native-maps", () => {
  const { View } = require("react-native");
  return { __esModule: true, default: View, Marker: View, PROVIDER_GOOGLE: "google" };
});

test("a tap on the map sets the pin", () => {
  useNetworkState.mockReturnValue({ isConnected: true });
  const onPick = jest.fn();
  render(<PlaceMap point={undefined} onPick={onPick} />);
  const coordinate = { latitude: 21, longitude: 105 };
  fireEvent(screen.getByLabelText("Map"), "press", { nativeEvent: { coordinate } });
  expect(onPick).toHaveBeenCalledWith({ lat: 21, lng: 105 });
});

test("offline, the map says that it needs a connection", async () => {
  useNetworkState.mockReturnValue({ isConnected: false });
  render(<PlaceMap point={{ lat: 21, lng: 105 }} />);
  expect(await screen.findByText("Map: Needs connection")).toBeTruthy();
  expect(screen.queryByLabelText("Map")).toBeNull();
});

test("Directions goes to the platform's map app, by address where there is no point", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
  await openDirections({ name: "A", address: "1&2 Hàng Bài", lat: null, lng: null });
  const { host, searchParams } = new URL(openURL.mock.calls[0][0]);
  expect(host).toBe(Platform.OS === "ios" ? "maps.apple.com" : "www.google.com");
  expect(searchParams.get("daddr") ?? searchParams.get("destination")).toBe("1&2 Hàng Bài");
});
