import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DuplicateEventScreen } from "@/editor/events/EventFormScreens";

export default function DuplicateEventRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <DuplicateEventScreen key={eventId} eventId={eventId} />;
}
