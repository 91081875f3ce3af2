import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api/connectivity";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RequestAlert } from "@/components/RequestAlert";
import { useI18n } from "@/i18n/useI18n";
import { spacing } from "@/theme/tokens";
import { StepHeader } from "./StepHeader";
import { type SentLink, sendSignInLink, showEmailStep } from "./signInFlow";

const RESEND_DELAY_SECONDS = 60;
const SECOND_MS = 1_000;

function useSecondsUntilResend(sentAtMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.floor(Math.max(0, nowMs - sentAtMs) / SECOND_MS);
  return Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function LinkSentStep({ sentLink }: { sentLink: SentLink }): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const resendLink = useMutation({ mutationFn: sendSignInLink });
  const secondsUntilResend = useSecondsUntilResend(sentLink.sentAtMs);
  const countdown = formatCountdown(secondsUntilResend);

  return (
    <>
      <StepHeader icon="mail-unread-outline" title={t("auth.checkEmail")}>
        {t("auth.linkSentTo")} <AppText variant="bodyStrong">{sentLink.email}</AppText>.{"\n"}
        {t("auth.linkValidity")}
      </StepHeader>
      <RequestAlert error={resendLink.error} offlineMessage={t("auth.offline")} />
      <View style={styles.actions}>
        <Button
          label={secondsUntilResend > 0 ? t("auth.resendIn", { countdown }) : t("auth.resend")}
          disabled={isOffline || secondsUntilResend > 0}
          isBusy={resendLink.isPending}
          onPress={() => resendLink.mutate(sentLink.email)}
        />
        <Button variant="link" label={t("auth.useAnotherAddress")} onPress={showEmailStep} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, paddingTop: spacing.sm } });
