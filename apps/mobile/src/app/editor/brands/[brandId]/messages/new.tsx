import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewMessageScreen } from "@/editor/messages/NewMessageScreen";

export default function NewMessageRoute(): ReactElement {
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  return <NewMessageScreen key={brandId} brandId={brandId} />;
}
