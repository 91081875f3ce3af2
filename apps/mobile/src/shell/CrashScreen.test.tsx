import { renderWithServices } from "@test/renderWithServices";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { CrashScreen } from "./CrashScreen";

jest.mock("expo-router", () => ({ router: { replace: jest.fn() } }));

const ERROR = new Error("Render failed");

test("the error is reported", () => {
  const { crashReporter } = renderWithServices(<CrashScreen error={ERROR} retry={jest.fn()} />);

  expect(crashReporter.reportError).toHaveBeenCalledWith(ERROR);
});

test("the button returns to the map", async () => {
  renderWithServices(<CrashScreen error={ERROR} retry={jest.fn()} />);

  fireEvent.press(screen.getByRole("button", { name: "Back to the map" }));

  await waitFor(() => expect(router.replace).toHaveBeenCalledWith("/"));
});
