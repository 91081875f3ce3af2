import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useIsOffline } from "@/api/connectivity";
import { updateUser } from "@/auth/session";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RequestAlert } from "@/components/RequestAlert";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useI18n } from "@/i18n/useI18n";

type Props = { initialFirstName: string; onClose: () => void };

export function FirstNameSheet({ initialFirstName, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const [firstName, setFirstName] = useState(initialFirstName);
  const saveName = useMutation({ mutationFn: () => updateUser({ firstName }), onSuccess: onClose });
  return (
    <Sheet label={t("profile.editFirstName")} onClose={onClose}>
      <AppText variant="title">{t("profile.editFirstName")}</AppText>
      <TextField
        label={t("profile.firstName")}
        hint={t("profile.firstNameHint")}
        value={firstName}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={setFirstName}
        onSubmitEditing={() => saveName.mutate()}
      />
      <RequestAlert error={saveName.error} offlineMessage={t("profile.offline")} />
      <Button
        variant="primary"
        label={t("common.save")}
        isBusy={saveName.isPending}
        disabled={isOffline}
        onPress={saveName.mutate}
      />
    </Sheet>
  );
}
