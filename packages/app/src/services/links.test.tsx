import { AccessibilityInfo, Linking } from "react-native";
import { common } from "../strings/common";
import { startCall } from "./links";

test("a device that cannot call says so, to a screen reader too", async () => {
  Linking.openURL.mockRejectedValue(new Error("No activity found"));
  await startCall("0912 345 678");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:0912345678");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(common("cannotOpen"));
});
