// The libraries' own stand-ins for their native halves.
require("react-native-gesture-handler/jestSetup");
require("react-native-unistyles/mocks");
require("@nhip/app/ui/unistyles");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("react-native-enriched-markdown", () => ({
  EnrichedMarkdownText: "EnrichedMarkdownText",
}));

// Node's own, where the library only wraps the same algorithms.
jest.mock("react-native-quick-crypto", () => require("node:crypto").webcrypto);
jest.mock("react-native-quick-base64", () => require("base64-js"));
jest.mock("expo-crypto", () => {
  const { randomUUID, getRandomValues } = require("node:crypto");
  return { randomUUID, getRandomValues };
});

jest.mock("expo-secure-store", () => require("./keychain"));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.mock("expo-network", () => ({
  useNetworkState: jest.fn(() => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(),
}));

// These libraries run whole, over a stand-in for their native module alone.
require("./expoModules");
const { NativeModules } = require("react-native");
for (const picker of ["Date", "Time", "MaterialDate", "MaterialTime"])
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
