import { onlineManager } from "@tanstack/react-query";
import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import { getUserId } from "@/auth/session";
import { openSignIn } from "@/auth/signInFlow";
import { showToast } from "@/components/toast";
import { type FashionEvent, getLocalizedText } from "@/events/event";
import { i18n } from "@/i18n/i18n";
import { getCurrentLanguage } from "@/i18n/useI18n";
import { submitBookmarkChange } from "./bookmarkSync";

/** Bookmarks `event` for a member, asks a visitor to sign in, or explains the offline state. */
export function createBookmark(event: FashionEvent): void {
  const userId = getUserId();
  if (!onlineManager.isOnline()) {
    showToast({ severity: "offline", message: i18n.t("bookmarks.offline") });
  } else if (!userId) {
    const name = getLocalizedText(event.title, getCurrentLanguage());
    openSignIn({ type: "bookmark", eventId: event.id, name });
  } else {
    submitBookmarkChange(userId, { event, isBookmarked: true });
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ severity: "success", message: i18n.t("bookmarks.savedToCalendar") });
  }
}

/** Removes the bookmark, offline too, and offers to undo the removal. */
export function deleteBookmark(event: FashionEvent): void {
  const userId = getUserId();
  if (!userId) return;
  submitBookmarkChange(userId, { event, isBookmarked: false });
  void selectionAsync();
  showToast({
    severity: "info",
    message: i18n.t("bookmarks.removed"),
    action: {
      label: i18n.t("bookmarks.undo"),
      onPress: () => submitBookmarkChange(userId, { event, isBookmarked: true }),
    },
  });
}
