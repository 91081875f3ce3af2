import { render } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { Sheet } from "./Sheet";

test("the back button closes only the sheet opened last", () => {
  const closedLabels = [];
  render(
    ["Filters", "Date"].map((label) => (
      <Sheet key={label} label={label} onClose={() => closedLabels.push(label)} />
    )),
  );

  DeviceEventEmitter.emit("hardwareBackPress");

  expect(closedLabels).toEqual(["Date"]);
});
