import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import Toast from "react-native-toast-message";
import { preferences$ } from "../../state/preferences";
import { Input } from "./Input";

jest.mock("expo-speech-recognition", () => {
  const listeners = new Map();
  return {
    ExpoSpeechRecognitionModule: {
      isRecognitionAvailable: () => true,
      requestPermissionsAsync: jest.fn(),
      start: jest.fn(),
      abort: () => listeners.get("end")(),
      addListener(name, listener) {
        listeners.set(name, listener);
        return { remove: () => listeners.delete(name) };
      },
      emit: (name, event) => listeners.get(name)(event),
    },
  };
});

async function dictate(granted) {
  const onChange = jest.fn();
  recognizer.start.mockClear();
  recognizer.requestPermissionsAsync.mockResolvedValue({ granted });
  preferences$.assign({ dictationNoticeSeen: true, language: "vi" });
  render(<Input label="Tiêu đề" value="Gửi" onChange={onChange} />);
  await act(async () => fireEvent.press(screen.getByLabelText("Nhập bằng giọng nói")));
  return onChange;
}

test("dictation adds the live transcript after the typed text, in the app's language", async () => {
  const onChange = await dictate(true);
  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: "vi-VN", interimResults: true }),
  );
  act(() => {
    recognizer.emit("result", { results: [{ transcript: "báo" }] });
    recognizer.emit("result", { results: [{ transcript: "báo giá" }] });
    recognizer.emit("end");
  });
  expect(onChange.mock.calls).toEqual([["Gửi báo"], ["Gửi báo giá"]]);
});

test("a denied microphone says to type instead", async () => {
  const show = jest.spyOn(Toast, "show");
  await dictate(false);
  expect(recognizer.start).not.toHaveBeenCalled();
  expect(show.mock.calls[0][0].text1).toContain("gõ chữ");
});
