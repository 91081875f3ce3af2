import type { ReactElement } from "react";
import { useI18n } from "@/i18n/useI18n";
import { colors } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { InlineAlert } from "./InlineAlert";
import { Sheet } from "./Sheet";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: "danger" | "primary";
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = "danger",
  isBusy,
  errorMessage,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet label={title} onClose={onClose}>
      <AppText variant="title">{title}</AppText>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {!!errorMessage && <InlineAlert severity="error" message={errorMessage} />}
      <ButtonRow>
        <Button label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
        <Button variant={confirmVariant} label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
