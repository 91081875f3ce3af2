import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useIsOffline } from "@/api/connectivity";
import type { User } from "@/auth/session";
import { InlineAlert } from "@/components/InlineAlert";
import { LabeledRow } from "@/components/LabeledRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useI18n } from "@/i18n/useI18n";
import { OptInList } from "@/optins/OptInList";
import { AccountActions } from "./AccountActions";
import { FirstNameSheet } from "./FirstNameSheet";
import { LanguageRow } from "./LanguageRow";

export function MemberProfile({ user }: { user: User }): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      {isOffline && <InlineAlert severity="info" message={t("profile.offline")} />}
      <RowGroup>
        <LabeledRow label={t("profile.email")} value={user.email} />
        <LabeledRow
          label={t("profile.firstName")}
          value={user.firstName ?? t("profile.addFirstName")}
          disabled={isOffline}
          onPress={() => setIsEditingName(true)}
        />
        <LanguageRow />
      </RowGroup>
      <Section title={t("profile.brandUpdates")}>
        <OptInList />
      </Section>
      {user.role === "editor" && (
        <Section title={t("profile.editor")}>
          <RowGroup>
            <LabeledRow
              label={t("profile.events")}
              onPress={() => router.navigate("/editor/events")}
            />
            <LabeledRow
              label={t("profile.brands")}
              onPress={() => router.navigate("/editor/brands")}
            />
          </RowGroup>
        </Section>
      )}
      <AccountActions userId={user.id} />
      {isEditingName && (
        <FirstNameSheet
          initialFirstName={user.firstName ?? ""}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
