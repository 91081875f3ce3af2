import { create } from "zustand";
import { apiClient } from "@/api/client";
import { getCurrentLanguage } from "@/i18n/useI18n";
import { createPersistedStore } from "@/storage/createPersistedStore";
import { MINUTE_MS } from "@/time/parisTime";

/** The action that asked for sign-in. `name` is the event's title or the brand's name. */
export type PendingAction =
  | { type: "bookmark"; eventId: string; name: string }
  | { type: "optIn"; eventId: string; brandId: string; name: string };

export type SentLink = { email: string; sentAtMs: number };

const LINK_LIFETIME_MS = 15 * MINUTE_MS;

/** Persisted, because the user leaves for the mail app and the system may end this one. */
export const useSignInFlowStore = createPersistedStore<{
  pendingAction: PendingAction | null;
  sentLink: SentLink | null;
}>("signInFlow", { pendingAction: null, sentLink: null });

export const useSignInSheetStore = create<{ step: "closed" | "email" | "sent" }>(() => ({
  step: "closed",
}));

function hasUnexpiredLink(): boolean {
  const { sentLink } = useSignInFlowStore.getState();
  return sentLink !== null && Date.now() < sentLink.sentAtMs + LINK_LIFETIME_MS;
}

export function openSignIn(pendingAction: PendingAction | null = null): void {
  useSignInFlowStore.setState({ pendingAction });
  useSignInSheetStore.setState({ step: hasUnexpiredLink() ? "sent" : "email" });
}

/** Shows the email form and keeps the pending action. */
export function showEmailStep(): void {
  useSignInSheetStore.setState({ step: "email" });
}

/** Closes the sheet. The pending action stays only if an emailed link can still complete it. */
export function closeSignIn(): void {
  if (!hasUnexpiredLink()) useSignInFlowStore.setState({ pendingAction: null });
  useSignInSheetStore.setState({ step: "closed" });
}

export async function sendSignInLink(email: string): Promise<void> {
  await apiClient.post("/auth/link", { email, language: getCurrentLanguage() });
  useSignInFlowStore.setState({ sentLink: { email, sentAtMs: Date.now() } });
  useSignInSheetStore.setState({ step: "sent" });
}

/** Ends the flow after a successful sign-in, and returns the action to resume. */
export function completeSignInFlow(): PendingAction | null {
  const { pendingAction } = useSignInFlowStore.getState();
  useSignInFlowStore.setState({ pendingAction: null, sentLink: null });
  return pendingAction;
}
