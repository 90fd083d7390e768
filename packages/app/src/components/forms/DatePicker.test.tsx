import SystemPicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DatePicker } from "./DatePicker";

jest.mock("../kit/Sheet", () => ({ Sheet: ({ children }) => children }));

/** Android's is a dialog with its own OK; iOS's is a view in our sheet. */
function pick(date) {
  const isDialog = Platform.OS === "android";
  const { value, onValueChange } = isDialog
    ? DateTimePickerAndroid.open.mock.calls.at(-1)[0]
    : screen.UNSAFE_getByType(SystemPicker).props;
  act(() => onValueChange({}, date));
  if (!isDialog) fireEvent.press(screen.getByRole("button", { name: "Done" }));
  return value;
}

test.each([
  ["date", "2027-02-06", new Date(2027, 1, 6, 12), "2027-03-01"],
  ["time", "17:30", new Date(2000, 0, 1, 17, 30), "00:05"],
])("a %s goes to the system's picker and back in local time", (mode, value, opensAt, picked) => {
  const onChange = jest.fn();
  render(<DatePicker mode={mode} label="Due" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText("Due"));
  expect(pick(new Date(2027, 2, 1, 0, 5))).toEqual(opensAt);
  expect(onChange.mock.calls).toEqual([[picked]]);
});
