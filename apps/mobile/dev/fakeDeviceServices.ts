import { launchImageLibraryAsync } from "expo-image-picker";
import type { ImagePicker, ShareSheet, TokenStore } from "@/services/services";

const TOKEN_KEY = "dev:sessionToken";

export const fakeTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (sessionToken) => localStorage.setItem(TOKEN_KEY, sessionToken),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Opens a shared link in a new tab, and downloads a shared file. */
export const fakeShareSheet: ShareSheet = {
  async shareLink({ url }) {
    window.open(url);
  },
  async shareCalendarFile({ fileName, content }) {
    const link = document.createElement("a");
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
  },
};

export const fakeImagePicker: ImagePicker = {
  async pickImage() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
    return asset?.file ? { previewUri: asset.uri, formPart: asset.file } : null;
  },
};
