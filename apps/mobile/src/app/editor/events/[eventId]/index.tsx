import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditEventScreen } from "@/editor/events/EventFormScreens";

export default function EditEventRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EditEventScreen key={eventId} eventId={eventId} />;
}
