import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { ShareSheet } from "@/services/services";

export const systemShareSheet: ShareSheet = {
  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(
      Platform.OS === "ios" ? { message: title, url } : { message: `${title}\n${url}` },
    );
  },
  async shareCalendarFile({ fileName, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType: "text/calendar", UTI: "com.apple.ical.ics" });
  },
};
