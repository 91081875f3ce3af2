import { router } from "expo-router";
import { getUserMessage } from "@/api/errors";
import { queryClient } from "@/api/queryClient";
import type { PendingAction } from "@/auth/signInFlow";
import { createBookmark } from "@/bookmarks/bookmarkActions";
import { navigateBack } from "@/components/BackButton";
import { showToast } from "@/components/toast";
import { catalogQuery, fetchEvent } from "@/events/queries";
import { openOptInSheet } from "@/optins/optInSheetStore";

async function resumeBookmark(eventId: string): Promise<void> {
  const catalog = queryClient.getQueryData(catalogQuery.queryKey);
  try {
    createBookmark(catalog?.events.find(({ id }) => id === eventId) ?? (await fetchEvent(eventId)));
  } catch (error) {
    showToast({ severity: "error", message: getUserMessage(error) });
  }
}

/** Leaves the sign-in screen for the event that asked for sign-in, and resumes its action. */
export function resumePendingAction(action: PendingAction | null): void {
  if (!action) {
    navigateBack();
    return;
  }
  router.dismissTo(`/event/${action.eventId}`);
  if (action.type === "bookmark") void resumeBookmark(action.eventId);
  else openOptInSheet({ id: action.brandId, name: action.name });
}
