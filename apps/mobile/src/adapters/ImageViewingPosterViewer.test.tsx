import { fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "react-native";
import { ImageViewingPosterViewer } from "./ImageViewingPosterViewer";

test("the close button closes the viewer", async () => {
  jest.spyOn(Image, "getSizeWithHeaders").mockImplementation(() => {});
  const onClose = jest.fn();
  render(<ImageViewingPosterViewer imageUrl="https://example.com/a.webp" onClose={onClose} />);

  fireEvent.press(await screen.findByRole("button", { name: "Close" }));

  expect(onClose).toHaveBeenCalled();
});
