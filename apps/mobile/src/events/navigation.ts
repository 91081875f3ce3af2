import { router } from "expo-router";

export function openEventDetail(eventId: string): void {
  router.navigate(`/event/${eventId}`);
}
