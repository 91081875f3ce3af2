import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useI18n } from "@/i18n/useI18n";

type Props = { "aria-label"?: string; onDiscard: () => void };

export function DiscardButton({ "aria-label": ariaLabel, onDiscard }: Props): ReactElement {
  const { t } = useI18n();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t("editor.unsaved.discard")}
        aria-label={ariaLabel}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("editor.unsaved.discardTitle")}
          message={t("editor.unsaved.discardMessage")}
          confirmLabel={t("editor.unsaved.confirmDiscard")}
          cancelLabel={t("editor.unsaved.keep")}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
