import { apiClient, type Schemas, setCredentials } from "@/api/client";
import type { TokenStore } from "@/services/services";
import { createPersistedStore } from "@/storage/createPersistedStore";

export type User = Schemas["UserResponse"];

/** `expired` follows a 401; `signedOut` follows the user's own action. */
export type SessionEndReason = "expired" | "signedOut";

export const useSessionStore = createPersistedStore<{ user: User | null }>("session", {
  user: null,
});

const sessionEndListeners = new Set<(reason: SessionEndReason) => void>();

export function useUser(): User | null {
  return useSessionStore((state) => state.user);
}

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.user?.id);
}

export function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

export function addSessionEndListener(listener: (reason: SessionEndReason) => void): () => void {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

function authorizeRequests(tokenStore: TokenStore, sessionToken: string): void {
  setCredentials({ sessionToken, onUnauthorized: () => void endSession(tokenStore, "expired") });
}

export async function startSession(
  tokenStore: TokenStore,
  { sessionToken, user }: Schemas["VerifyResponse"],
): Promise<void> {
  const previousUserId = getUserId();
  if (previousUserId && previousUserId !== user.id) await endSession(tokenStore, "signedOut");
  await tokenStore.setToken(sessionToken);
  authorizeRequests(tokenStore, sessionToken);
  useSessionStore.setState({ user });
}

export async function endSession(tokenStore: TokenStore, reason: SessionEndReason): Promise<void> {
  setCredentials(null);
  useSessionStore.setState({ user: null });
  for (const listener of sessionEndListeners) listener(reason);
  await tokenStore.deleteToken();
}

/** Reconciles the stored token with the stored user. Call it after the stores are restored. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  // Android cannot decrypt the token after a keystore reset, which ends the session.
  const sessionToken = await tokenStore.getToken().catch(() => null);
  const hasUser = getUserId() !== undefined;
  if (sessionToken && hasUser) authorizeRequests(tokenStore, sessionToken);
  else if (hasUser) await endSession(tokenStore, "expired");
  // The iOS keychain outlives an uninstall; a new installation starts signed out.
  else if (sessionToken) await tokenStore.deleteToken();
}

/** Stores a response about `user`, unless the session changed while the request was in flight. */
function storeCurrentUser(user: User): User {
  if (user.id === getUserId()) useSessionStore.setState({ user });
  return user;
}

export async function refreshUser(): Promise<User> {
  return storeCurrentUser((await apiClient.get<User>("/me")).data);
}

export async function updateUser(changes: Schemas["UserUpdateRequest"]): Promise<User> {
  return storeCurrentUser((await apiClient.patch<User>("/me", changes)).data);
}
