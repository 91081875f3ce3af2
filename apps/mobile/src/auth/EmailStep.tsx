import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useIsOffline } from "@/api/connectivity";
import { getErrorBody } from "@/api/errors";
import { Button } from "@/components/Button";
import { RequestAlert } from "@/components/RequestAlert";
import { TextField } from "@/components/TextField";
import { useI18n } from "@/i18n/useI18n";
import { isEmailAddress } from "@/text/email";
import { StepHeader } from "./StepHeader";
import { sendSignInLink } from "./signInFlow";

export function EmailStep({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const sendLink = useMutation({ mutationFn: sendSignInLink });
  const form = useForm({
    defaultValues: { email: initialEmail },
    onSubmit: ({ value }) => sendLink.mutate(value.email.trim()),
  });
  const serverFieldError = getErrorBody(sendLink.error).fieldErrors?.email;

  return (
    <>
      <StepHeader title={t("auth.title")}>{t("auth.introduction")}</StepHeader>
      <form.Field
        name="email"
        listeners={{ onChange: () => sendLink.reset() }}
        validators={{
          onSubmit: ({ value }) => (isEmailAddress(value) ? undefined : t("auth.invalidEmail")),
        }}
      >
        {(field) => (
          <TextField
            label={t("auth.email")}
            icon="mail-outline"
            placeholder={t("auth.emailPlaceholder")}
            value={field.state.value}
            error={field.state.meta.errors[0] ?? serverFieldError}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={field.handleChange}
            onSubmitEditing={() => !isOffline && !sendLink.isPending && form.handleSubmit()}
          />
        )}
      </form.Field>
      <RequestAlert
        error={serverFieldError ? null : sendLink.error}
        offlineMessage={t("auth.offline")}
      />
      <Button
        variant="primary"
        label={t("auth.sendLink")}
        isBusy={sendLink.isPending}
        disabled={isOffline}
        onPress={form.handleSubmit}
      />
    </>
  );
}
