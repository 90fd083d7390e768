import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import Toast from "react-native-toast-message";
import { preferences$ } from "../../state/preferences";
import { Input } from "./Input";
import { InSheet } from "./sheetContext";

jest.mock("./SheetTextInput", () => ({ SheetTextInput: require("react-native").TextInput }));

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

test("in a sheet, a value that comes back late undoes no typing, and a new one is shown", () => {
  const box = (value) => (
    <InSheet value>
      <Input label="Note" value={value} onChange={() => {}} />
    </InSheet>
  );
  render(box(""));
  for (const text of ["v", "vi"]) fireEvent.changeText(screen.getByLabelText("Note"), text);
  screen.rerender(box("v"));
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("vi");
  screen.rerender(box("vi"));
  screen.rerender(box(""));
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
});
