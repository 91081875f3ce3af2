import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { systemShareSheet } from "./systemShareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a link is passed in the field that the platform reads", async () => {
  const shareContent = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await systemShareSheet.shareLink({ title: "Serre", url: "https://example.com/share/1" });

  const field = Platform.select({ ios: "url", android: "message" });
  expect(shareContent.mock.lastCall[0][field]).toContain("https://example.com/share/1");
});

test("the shared calendar file holds the latest content", async () => {
  await systemShareSheet.shareCalendarFile({ fileName: "day.ics", content: "an earlier export" });

  await systemShareSheet.shareCalendarFile({ fileName: "day.ics", content: "BEGIN:VCALENDAR" });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("BEGIN:VCALENDAR");
});
