import { AccessibilityInfo, Linking, Platform } from "react-native";
import { common } from "../strings/common";
import { startCall } from "./links";
import { openDirections } from "./maps";

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

test("Directions opens the platform's own map", async () => {
  await openDirections({ name: "Phở Thìn", lat: 21.02, lng: 105.85 });
  const [url] = Linking.openURL.mock.calls[0];
  expect(url).toContain(Platform.OS === "ios" ? "maps.apple.com" : "google.com/maps");
  expect(url).toMatch(/=21\.02%2C105\.85$/);
});

test("a device that cannot call says so, to a screen reader too", async () => {
  Linking.openURL.mockRejectedValue(new Error("No activity found"));
  await startCall("0912 345 678");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:0912345678");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(common("cannotOpen"));
});
