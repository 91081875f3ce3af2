import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test.each([
  ["date", "2027-03-14"],
  ["time", "02:30"],
])("confirming the initial %s returns it unchanged", (mode, value) => {
  const onConfirm = jest.fn();
  render(<NativeDateTimePicker mode={mode} value={value} onConfirm={onConfirm} />);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;

  dialog.onValueChange({}, dialog.value);

  expect(onConfirm).toHaveBeenCalledWith(value);
});

test("a re-render does not reopen the dialog", () => {
  render(<NativeDateTimePicker mode="time" value="10:00" onCancel={jest.fn()} />);

  screen.rerender(<NativeDateTimePicker mode="time" value="10:00" onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
