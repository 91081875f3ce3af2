import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

test.each([
  ["date", "2027-03-02", "2027-03-14"],
  ["time", "10:00", "21:30"],
])("Done confirms the selected %s", (mode, value, expected) => {
  const onConfirm = jest.fn();
  render(<NativeDateTimePicker mode={mode} title="Start" value={value} onConfirm={onConfirm} />);

  fireEvent(
    screen.root.findByType(DateTimePicker),
    "valueChange",
    {},
    new Date(2027, 2, 14, 21, 30),
  );
  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});
