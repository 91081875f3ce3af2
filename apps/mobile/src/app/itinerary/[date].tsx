import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ItineraryScreen } from "@/itinerary/screen/ItineraryScreen";

export default function ItineraryRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  return <ItineraryScreen date={date} />;
}
