import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { apiClient } from "@/api/client";
import { useIsOffline } from "@/api/connectivity";
import { getUserMessage } from "@/api/errors";
import { endSession } from "@/auth/session";
import { getQueuedChanges } from "@/bookmarks/queueStore";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { LabeledRow } from "@/components/LabeledRow";
import { RowGroup } from "@/components/RowGroup";
import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import { useServices } from "@/services/services";
import { colors } from "@/theme/tokens";

export function AccountActions({ userId }: { userId: string }): ReactElement {
  const { t } = useI18n();
  const { tokenStore } = useServices();
  const isOffline = useIsOffline();
  const [confirmation, setConfirmation] = useState<"signOut" | "deletion" | null>(null);

  async function signOut(message: string): Promise<void> {
    await endSession(tokenStore, "signedOut");
    showToast({ severity: "success", message });
  }

  const deleteAccount = useMutation({
    mutationFn: () => apiClient.delete("/me"),
    onSuccess: () => signOut(t("profile.accountDeleted")),
  });

  function handleSignOutPress(): void {
    if (getQueuedChanges(userId).length > 0) setConfirmation("signOut");
    else void signOut(t("profile.signedOut"));
  }

  return (
    <>
      <RowGroup>
        <LabeledRow
          label={t("profile.signOut")}
          icon="log-out-outline"
          onPress={handleSignOutPress}
        />
        <LabeledRow
          label={t("profile.deleteAccount")}
          labelColor={colors.danger}
          icon="trash-outline"
          disabled={isOffline}
          onPress={() => setConfirmation("deletion")}
        />
      </RowGroup>
      {confirmation === "signOut" && (
        <ConfirmSheet
          title={t("profile.unsentChangesTitle")}
          message={t("profile.unsentChangesMessage")}
          confirmLabel={t("profile.signOut")}
          onConfirm={() => signOut(t("profile.signedOut"))}
          onClose={() => setConfirmation(null)}
        />
      )}
      {confirmation === "deletion" && (
        <ConfirmSheet
          title={t("profile.deleteTitle")}
          message={t("profile.deleteMessage")}
          confirmLabel={t("profile.deleteAccount")}
          isBusy={deleteAccount.isPending}
          errorMessage={deleteAccount.error ? getUserMessage(deleteAccount.error) : undefined}
          onConfirm={deleteAccount.mutate}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
