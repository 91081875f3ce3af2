import { launchImageLibraryAsync } from "expo-image-picker";
import { systemImagePicker } from "./systemImagePicker";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test("a cancelled picker gives null", async () => {
  expect(await systemImagePicker.pickImage()).toBeNull();
});

test("the picker is asked for a format other than HEIC", async () => {
  await systemImagePicker.pickImage();

  expect(launchImageLibraryAsync.mock.lastCall[0].preferredAssetRepresentationMode).toBe(
    "compatible",
  );
});

test("a picked image becomes a React Native form part", async () => {
  const asset = { uri: "file:///poster.jpg", fileName: "poster.jpg", mimeType: "image/jpeg" };
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });

  const { formPart } = await systemImagePicker.pickImage();

  expect(formPart).toEqual({ uri: asset.uri, name: "poster.jpg", type: "image/jpeg" });
});
