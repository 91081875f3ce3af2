import { router } from "expo-router";
import { resolveApiUrl } from "@/api/client";

export function getEventShareUrl(eventId: string): string {
  return resolveApiUrl(`/share/${eventId}`);
}

export function openEventDetail(eventId: string): void {
  router.navigate(`/event/${eventId}`);
}
