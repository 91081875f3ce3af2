import type { ReactElement } from "react";
import { useIsOffline } from "@/api/connectivity";
import { getUserMessage } from "@/api/errors";
import { InlineAlert } from "./InlineAlert";

type Props = { error: unknown; offlineMessage: string };

/** Explains why an action is disabled while offline, or why its last request failed. */
export function RequestAlert({ error, offlineMessage }: Props): ReactElement | null {
  const isOffline = useIsOffline();
  if (isOffline) return <InlineAlert severity="offline" message={offlineMessage} />;
  return error ? <InlineAlert severity="error" message={getUserMessage(error)} /> : null;
}
