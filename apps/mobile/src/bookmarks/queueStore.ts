import { createPersistedStore } from "@/storage/createPersistedStore";
import type { BookmarkChange } from "./bookmarkQueue";

type QueueState = { userId: string | null; changes: BookmarkChange[] };

const NO_CHANGES: BookmarkChange[] = [];

/** Changes that the server has not confirmed. They outlive a 401, so they name their user. */
export const useBookmarkQueueStore = createPersistedStore<QueueState>("bookmarkQueue", {
  userId: null,
  changes: NO_CHANGES,
});

export function selectQueuedChanges(
  state: QueueState,
  userId: string | undefined,
): BookmarkChange[] {
  return state.userId === userId ? state.changes : NO_CHANGES;
}

export function getQueuedChanges(userId: string): BookmarkChange[] {
  return selectQueuedChanges(useBookmarkQueueStore.getState(), userId);
}

/** Removes `change` by identity, so that a newer change to the same event stays queued. */
export function removeQueuedChange(change: BookmarkChange): void {
  useBookmarkQueueStore.setState(({ changes }) => ({
    changes: changes.filter((queuedChange) => queuedChange !== change),
  }));
}
