import { AxiosError, isAxiosError } from "axios";
import { i18n } from "@/i18n/i18n";
import type { Schemas } from "./client";

type ErrorBody = Partial<Schemas["ErrorResponse"]>;

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's error fields. They are absent if no response, or a proxy's, arrived. */
export function getErrorBody(error: unknown): ErrorBody {
  return (isAxiosError<ErrorBody>(error) && error.response?.data) || {};
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
}

/** Returns true when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  const status = error.response?.status;
  return status === undefined || status === 408 || status === 429 || status >= 500;
}

export function getUserMessage(error: unknown): string {
  if (isTimeoutError(error)) return i18n.t("common.errors.timeout");
  if (isAxiosError(error) && !error.response) return i18n.t("common.errors.network");
  return getErrorBody(error).userMessage ?? i18n.t("common.errors.unexpected");
}
