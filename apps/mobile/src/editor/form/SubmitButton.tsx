import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import type { EditorForm, SubmitAction } from "./useEditorForm";

type Props<Values> = {
  form: EditorForm<Values>;
  label: string;
  action?: SubmitAction;
  variant?: "primary" | "secondary";
  disabled?: boolean;
};

export function SubmitButton<Values>({
  form,
  label,
  action = "save",
  variant = "primary",
  disabled,
}: Props<Values>): ReactElement {
  return (
    <Button
      variant={variant}
      label={label}
      isBusy={form.pendingAction === action}
      disabled={disabled || form.isSubmitDisabled}
      onPress={() => form.submitValues(action)}
    />
  );
}
