import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import type { ImagePicker } from "@/services/services";

export const systemImagePicker: ImagePicker = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      // Otherwise iOS returns HEIC, which the server does not accept.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const formPart = {
      uri: asset.uri,
      name: asset.fileName ?? "image",
      type: asset.mimeType ?? "application/octet-stream",
    };
    // React Native's FormData reads a file from `uri`; the DOM types know only Blob.
    return { previewUri: asset.uri, formPart: formPart as unknown as Blob };
  },
};
