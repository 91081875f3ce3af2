import { useLastSyncStore } from "@/api/connectivity";
import { type SessionEndReason, useSessionStore } from "@/auth/session";
import { useSignInFlowStore } from "@/auth/signInFlow";
import { useBookmarkQueueStore } from "@/bookmarks/queueStore";
import { useUnsavedFormStore } from "@/editor/form/unsavedForms";
import { useLanguagePreferenceStore } from "@/i18n/languagePreference";
import { usePlanStore } from "@/itinerary/plan/planStore";
import { useNoticeStore } from "@/notices/noticeStore";

type Store = {
  persist: { rehydrate(): unknown };
  getInitialState(): object;
  setState(state: object): unknown;
};

const DEVICE_STORES: Store[] = [
  useLanguagePreferenceStore,
  useLastSyncStore,
  useSessionStore,
  useSignInFlowStore,
];

/** Cleared whenever a session ends. */
const ACCOUNT_STORES: Store[] = [useUnsavedFormStore, useNoticeStore, usePlanStore];

export async function restorePersistedStores(): Promise<void> {
  const stores = [...DEVICE_STORES, ...ACCOUNT_STORES, useBookmarkQueueStore];
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
}

/** An expired session keeps the bookmark queue, which is sent if the same user signs in again. */
export function clearAccountStores(reason: SessionEndReason): void {
  const stores: Store[] =
    reason === "expired" ? ACCOUNT_STORES : [...ACCOUNT_STORES, useBookmarkQueueStore];
  for (const store of stores) store.setState(store.getInitialState());
}
