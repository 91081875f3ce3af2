import { onlineManager } from "@tanstack/react-query";
import axios, { type AxiosResponse, isAxiosError } from "axios";
import { getCurrentLanguage } from "@/i18n/useI18n";
import { checkConnectivity } from "./connectivity";
import type { components } from "./schema";

export type Schemas = components["schemas"];

const REQUEST_TIMEOUT_MS = 15_000;

type Credentials = { sessionToken: string; onUnauthorized: () => void };

let credentials: Credentials | null = null;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Serializes arrays as repeated keys: `type=show&type=popup`.
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
}

/** Returns the absolute URL of a server path, such as an event's `posterUrl`. */
export function resolveApiUrl(path: string): string {
  return `${apiClient.defaults.baseURL}${path}`;
}

apiClient.interceptors.request.use((config) => {
  config.headers.set("Accept-Language", getCurrentLanguage());
  if (credentials) config.headers.setAuthorization(`Bearer ${credentials.sessionToken}`);
  return config;
});

function handleResponse(response: AxiosResponse): AxiosResponse {
  // The last reachability check may be out of date, such as just after a return from the mail app.
  onlineManager.setOnline(true);
  return response;
}

function handleRequestError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (!error.response) checkConnectivity();
  // A late 401 for an earlier session's token must not end the current session.
  const usedCurrentToken =
    error.config?.headers.Authorization === `Bearer ${credentials?.sessionToken}`;
  if (error.response?.status === 401 && usedCurrentToken) credentials?.onUnauthorized();
  // React Query stores errors in query state, which is persisted outside the secure store.
  error.config?.headers.delete("Authorization");
  throw error;
}

apiClient.interceptors.response.use(handleResponse, handleRequestError);
