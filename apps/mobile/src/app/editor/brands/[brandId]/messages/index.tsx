import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MessageListScreen } from "@/editor/messages/MessageListScreen";

export default function MessageListRoute(): ReactElement {
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  return <MessageListScreen key={brandId} brandId={brandId} />;
}
