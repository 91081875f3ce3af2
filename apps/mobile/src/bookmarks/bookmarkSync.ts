import { onlineManager } from "@tanstack/react-query";
import { apiClient } from "@/api/client";
import { getErrorStatus, getUserMessage, isTransientError } from "@/api/errors";
import { queryClient } from "@/api/queryClient";
import { getUserId } from "@/auth/session";
import { showToast } from "@/components/toast";
import { type FashionEvent, getLocalizedText } from "@/events/event";
import { catalogQuery } from "@/events/queries";
import { i18n } from "@/i18n/i18n";
import { getCurrentLanguage } from "@/i18n/useI18n";
import { applyChanges, type BookmarkChange, enqueueChange } from "./bookmarkQueue";
import { getBookmarksQueryKey } from "./queries";
import { getQueuedChanges, removeQueuedChange, useBookmarkQueueStore } from "./queueStore";

let isFlushing = false;

/** Returns false when `event` may have been edited while its change was queued. */
function isCurrentCatalogEvent(event: FashionEvent): boolean {
  return queryClient.getQueryData(catalogQuery.queryKey)?.events.includes(event) ?? false;
}

function confirmChange(userId: string, change: BookmarkChange): void {
  const queryKey = getBookmarksQueryKey(userId);
  queryClient.setQueryData<FashionEvent[]>(
    queryKey,
    (events) => events && applyChanges(events, [change]),
  );
  removeQueuedChange(change);
  // A download that started before the change would overwrite it, so it starts again.
  const isDownloadPending =
    queryClient.isFetching({ queryKey }) > 0 || !queryClient.getQueryData(queryKey);
  if (isDownloadPending || (change.isBookmarked && !isCurrentCatalogEvent(change.event))) {
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  }
}

function rollBackChange(change: BookmarkChange, error: unknown): void {
  removeQueuedChange(change);
  const title = getLocalizedText(change.event.title, getCurrentLanguage());
  const message = i18n.t("bookmarks.refused", { title, reason: getUserMessage(error) });
  showToast({ severity: "error", message });
}

async function sendChange(userId: string, change: BookmarkChange): Promise<void> {
  try {
    await apiClient.request({
      method: change.isBookmarked ? "PUT" : "DELETE",
      url: `/bookmarks/${change.event.id}`,
    });
    if (getUserId() === userId) confirmChange(userId, change);
  } catch (error) {
    const staysQueued = isTransientError(error) || getErrorStatus(error) === 401;
    if (!staysQueued && getUserId() === userId) rollBackChange(change, error);
  }
}

/** Attempts each queued change once, one at a time, including those queued in the meantime. */
export async function flushBookmarkQueue(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  const attemptedChanges = new Set<BookmarkChange>();
  try {
    while (onlineManager.isOnline()) {
      const userId = getUserId();
      if (!userId) return;
      const change = getQueuedChanges(userId).find((queued) => !attemptedChanges.has(queued));
      if (!change) return;
      attemptedChanges.add(change);
      await sendChange(userId, change);
    }
  } finally {
    isFlushing = false;
  }
}

/** Applies `change` on the phone at once, stores it, and sends it when the network allows. */
export function submitBookmarkChange(userId: string, change: BookmarkChange): void {
  const changes = enqueueChange(getQueuedChanges(userId), change);
  useBookmarkQueueStore.setState({ userId, changes });
  void flushBookmarkQueue();
}
