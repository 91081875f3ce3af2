import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { getUserMessage } from "@/api/errors";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import { invalidateEditorLists } from "../form/records";
import { deleteUnsavedForm } from "../form/unsavedForms";
import { EVENTS_ROUTE, getEventRoute } from "../routes";
import { cancelEvent, deleteDraft } from "./queries";

const REQUESTS = { cancelEvent, deleteDraft };

type Props = { eventId: string; action: keyof typeof REQUESTS; disabled: boolean };

/** Cancels a published event or deletes a draft, after a confirmation. */
export function EventRemovalButton({ eventId, action, disabled }: Props): ReactElement {
  const { t } = useI18n();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useMutation({
    mutationFn: REQUESTS[action],
    onSuccess: () => {
      if (action === "deleteDraft") deleteUnsavedForm(getEventRoute(eventId));
      showToast({ severity: "success", message: t(`editorEvents.${action}.success`) });
    },
    onSettled: invalidateEditorLists,
  });
  return (
    <>
      <Button
        variant="danger"
        label={t(`editorEvents.${action}.label`)}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && !request.isSuccess && (
        <ConfirmSheet
          title={t(`editorEvents.${action}.title`)}
          message={t(`editorEvents.${action}.message`)}
          confirmLabel={t(`editorEvents.${action}.label`)}
          cancelLabel={t("editorEvents.keepEvent")}
          isBusy={request.isPending}
          errorMessage={request.error ? getUserMessage(request.error) : undefined}
          onConfirm={() =>
            request.mutate(eventId, { onSuccess: () => router.dismissTo(EVENTS_ROUTE) })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
