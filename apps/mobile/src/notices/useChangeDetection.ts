import { router } from "expo-router";
import { useEffect } from "react";
import { subscribeToQueryData } from "@/api/queryClient";
import { useUserId } from "@/auth/session";
import { getBookmarksQueryKey } from "@/bookmarks/queries";
import { showToast } from "@/components/toast";
import { type FashionEvent, getLocalizedText } from "@/events/event";
import { i18n } from "@/i18n/i18n";
import { getCurrentLanguage } from "@/i18n/useI18n";
import { findEventChanges } from "./eventChanges";
import { recordBaseline } from "./noticeStore";

function reportChanges(previousEvents: FashionEvent[], currentEvents: FashionEvent[]): void {
  const nowMs = Date.now();
  const previousEventsById = new Map(previousEvents.map((event) => [event.id, event]));
  const messages: string[] = [];
  for (const event of currentEvents) {
    const previousEvent = previousEventsById.get(event.id);
    const change = previousEvent && findEventChanges(previousEvent, event, nowMs)[0];
    if (!change) continue;
    recordBaseline(previousEvent, nowMs);
    const title = getLocalizedText(event.title, getCurrentLanguage());
    messages.push(i18n.t(`notices.banners.${change.type}`, { title }));
  }
  const [firstMessage] = messages;
  if (!firstMessage) return;
  showToast({
    severity: "warning",
    message:
      messages.length > 1 ? i18n.t("notices.summary", { count: messages.length }) : firstMessage,
    action: { label: i18n.t("notices.view"), onPress: () => router.navigate("/calendar") },
  });
}

/**
 * Compares each download of the bookmarks with the previous one. That one is persisted, so
 * changes made while the app was closed are detected at the next start.
 */
export function useChangeDetection(): void {
  const userId = useUserId();
  useEffect(() => subscribeToQueryData(getBookmarksQueryKey(userId), reportChanges), [userId]);
}
