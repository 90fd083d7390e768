// Stands in for expo-speech-recognition. A test plays the recogniser's part with `emit`.
const listeners = new Set();

function emit(name, event) {
  for (const entry of Array.from(listeners)) if (entry.name === name) entry.listener(event);
}

export const ExpoSpeechRecognitionModule = {
  emit,
  isRecognitionAvailable: () => true,
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  start: jest.fn(),
  stop: jest.fn(),
  // Both systems report the error first, and the end a moment later.
  abort() {
    emit("error", { error: "aborted" });
    void Promise.resolve().then(() => emit("end"));
  },
  addListener(name, listener) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};
