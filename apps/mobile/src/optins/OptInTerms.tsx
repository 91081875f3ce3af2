import type { ReactElement } from "react";
import { AppText } from "@/components/AppText";
import { Chip, ChipGroup } from "@/components/Chip";
import { LabeledRow } from "@/components/LabeledRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { MESSAGE_KINDS } from "@/i18n/suggestedValues";
import { useI18n } from "@/i18n/useI18n";
import { colors } from "@/theme/tokens";
import { MessagePreview } from "./MessagePreview";
import type { OptInPreview } from "./queries";

export function OptInTerms({ preview }: { preview: OptInPreview }): ReactElement {
  const { t, language } = useI18n();
  return (
    <>
      <Section title={t("optIns.sharedFields")}>
        <RowGroup>
          {preview.sharedFields.map(({ name, value }) => (
            <LabeledRow key={name} label={t(`profile.${name}`)} value={value} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t("optIns.messageKinds")}>
        <ChipGroup>
          {preview.messageKinds.map((kind) => (
            <Chip key={kind} label={MESSAGE_KINDS.formatValue(kind, language)} />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t("optIns.firstMessage")}>
        <MessagePreview message={preview.firstMessage} />
      </Section>
      <AppText variant="caption" color={colors.textMuted}>
        {preview.consentText}
      </AppText>
    </>
  );
}
