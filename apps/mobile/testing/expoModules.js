// The native halves of Expo's libraries, by the names that they ask for. Their JavaScript runs as it is.
import { backgroundModules } from "./backgroundTasks";
import { notificationModules } from "./notifications";
import { recognizer } from "./recognizer";

const nativeModule = (members) => Object.assign(new globalThis.expo.NativeModule(), members);
const allowed = () => jest.fn(async () => ({ granted: true }));

export const native = {
  // Absent, as in any build of our own.
  ExpoGo: null,
  ...backgroundModules,
  ...notificationModules,
  ExpoSpeechRecognition: recognizer,
  // Both systems resolve with nothing, whether the user shared or cancelled.
  ExpoSharing: nativeModule({ shareAsync: jest.fn(async () => null) }),
  ExpoDocumentPicker: nativeModule({ getDocumentAsync: jest.fn() }),
  ExponentImagePicker: nativeModule({
    launchImageLibraryAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    requestCameraPermissionsAsync: allowed(),
  }),
  ExpoContactsNext: nativeModule({
    Contact: Object.assign(function Contact() {}, {
      getAllDetails: jest.fn(),
      presentAccessPicker: jest.fn(),
    }),
    requestPermissionsAsync: allowed(),
  }),
};

const core = require("expo-modules-core");
const { requireNativeModule } = core;
core.requireNativeModule = (name) => (name in native ? native[name] : requireNativeModule(name));
