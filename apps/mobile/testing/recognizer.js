// The native half of expo-speech-recognition. A test plays the recogniser's part with `emit`.

/** The library wraps `recognizer.stop`, so its calls are read here. */
export const stop = jest.fn();

export const recognizer = Object.assign(new globalThis.expo.NativeModule(), {
  isRecognitionAvailable: () => true,
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  start: jest.fn(),
  stop,
  // Both systems report the error first, and the end a moment later.
  abort() {
    recognizer.emit("error", { error: "aborted" });
    void Promise.resolve().then(() => recognizer.emit("end"));
  },
});
