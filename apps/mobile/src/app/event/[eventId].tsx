import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EventDetailScreen } from "@/detail/EventDetailScreen";

export default function EventRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventDetailScreen eventId={eventId} />;
}
