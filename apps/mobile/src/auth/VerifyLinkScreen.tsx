import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { ActivityIndicator } from "react-native";
import { apiClient, type Schemas } from "@/api/client";
import { getErrorStatus, getUserMessage } from "@/api/errors";
import { navigateBack } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { StatusView } from "@/components/StatusView";
import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import { useServices } from "@/services/services";
import { colors } from "@/theme/tokens";
import { startSession } from "./session";
import {
  completeSignInFlow,
  type PendingAction,
  showEmailStep,
  useSignInSheetStore,
} from "./signInFlow";

const INVALID_LINK_STATUSES: (number | undefined)[] = [410, 422];

type Props = { token: string; onSignedIn: (pendingAction: PendingAction | null) => void };

/** The destination of an emailed link. It exchanges the link's token for a session. */
export function VerifyLinkScreen({ token, onSignedIn }: Props): ReactElement {
  const { t } = useI18n();
  const { tokenStore } = useServices();
  const { mutate: verifyToken, error } = useMutation({
    mutationFn: async (linkToken: string) => {
      const { data } = await apiClient.post<Schemas["VerifyResponse"]>("/auth/verify", {
        token: linkToken,
      });
      await startSession(tokenStore, data);
      return data.user;
    },
    onSuccess: ({ email }) => {
      showToast({ severity: "success", message: t("auth.signedInAs", { email }) });
      onSignedIn(completeSignInFlow());
    },
  });

  useEffect(() => {
    useSignInSheetStore.setState({ step: "closed" });
    verifyToken(token);
  }, [token, verifyToken]);

  if (!error) {
    return (
      <Screen>
        <StatusView icon="key-outline" title={t("auth.verifying")}>
          <ActivityIndicator color={colors.textMuted} aria-label={t("common.loading")} />
        </StatusView>
      </Screen>
    );
  }
  const isExpired = INVALID_LINK_STATUSES.includes(getErrorStatus(error));
  return (
    <Screen>
      <StatusView
        icon={isExpired ? "hourglass-outline" : "alert-circle-outline"}
        title={isExpired ? t("auth.linkExpired") : t("auth.verifyFailed")}
        message={isExpired ? t("auth.linkExpiredMessage") : getUserMessage(error)}
      >
        {isExpired ? (
          <Button variant="primary" label={t("auth.sendNewLink")} onPress={showEmailStep} />
        ) : (
          <Button variant="primary" label={t("common.retry")} onPress={() => verifyToken(token)} />
        )}
        <Button variant="link" label={t("auth.keepBrowsing")} onPress={navigateBack} />
      </StatusView>
    </Screen>
  );
}
