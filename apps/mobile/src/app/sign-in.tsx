import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { VerifyLinkScreen } from "@/auth/VerifyLinkScreen";
import { resumePendingAction } from "@/shell/resumePendingAction";

export default function SignInRoute(): ReactElement {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  return <VerifyLinkScreen token={token} onSignedIn={resumePendingAction} />;
}
