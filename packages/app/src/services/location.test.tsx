import * as Location from "expo-location";
import { locate } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function permit(before, after) {
  jest.clearAllMocks();
  const response = (status) => ({ status, granted: status === "granted" });
  Location.getForegroundPermissionsAsync.mockResolvedValue(response(before));
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response(after));
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 21, longitude: 105 } });
}

test("without a press, the system shows no prompt of any kind", async () => {
  permit("undetermined");
  expect(await locate(false)).toBe("notAllowed");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  permit("granted");
  await locate(false);
  expect(Location.getCurrentPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
});

test.each([
  ["undetermined", "granted", { lat: 21, lng: 105 }],
  ["undetermined", "denied", "notAllowed"],
  ["denied", "denied", "blocked"],
])("asking when %s, and getting %s", async (before, after, result) => {
  permit(before, after);
  expect(await locate(true)).toEqual(result);
});

test("location that is switched off is unavailable", async () => {
  permit("granted");
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  expect(await locate(true)).toBe("unavailable");
});
