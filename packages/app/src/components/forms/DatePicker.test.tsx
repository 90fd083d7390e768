import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { DatePicker } from "./DatePicker";

jest.mock("../kit/Sheet", () => ({ Sheet: ({ children }) => children }));

/** Android's is a dialog with its own OK; iOS's is a view in our sheet. Gives where it opened. */
async function pick(mode, date) {
  const timestamp = date.getTime();
  const { open } = NativeModules[mode === "date" ? "RNCDatePicker" : "RNCTimePicker"];
  open.mockResolvedValue({ action: `${mode}SetAction`, timestamp, utcOffset: 0 });
  await act(async () => fireEvent.press(screen.getByLabelText("Due")));
  if (Platform.OS === "android") return new Date(open.mock.calls.at(-1)[0].value);

  const view = screen.UNSAFE_root.findByType("RNDateTimePicker");
  const opensAt = new Date(view.props.date);
  act(() => view.props.onChange({ nativeEvent: { timestamp } }));
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
  return opensAt;
}

test.each([
  ["date", "2027-02-06", new Date(2027, 1, 6, 12), "2027-03-01"],
  ["time", "17:30", new Date(2000, 0, 1, 17, 30), "00:05"],
])(
  "a %s goes to the system's picker and back in local time",
  async (mode, value, opensAt, picked) => {
    const onChange = jest.fn();
    render(<DatePicker mode={mode} label="Due" value={value} onChange={onChange} />);
    expect(await pick(mode, new Date(2027, 2, 1, 0, 5))).toEqual(opensAt);
    expect(onChange.mock.calls).toEqual([[picked]]);
  },
);
