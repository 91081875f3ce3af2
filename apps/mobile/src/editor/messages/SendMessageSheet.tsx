import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { QueryFallback } from "@/components/QueryFallback";
import { Sheet } from "@/components/Sheet";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { useI18n } from "@/i18n/useI18n";
import { MessagePreview } from "@/optins/MessagePreview";
import { colors, radius } from "@/theme/tokens";
import type { EditorBrand } from "../brands/brandValues";
import { FormAlert } from "../form/FormAlert";
import { SubmitButton } from "../form/SubmitButton";
import type { EditorForm } from "../form/useEditorForm";
import { type MessageValues, useMessagePreview, useRecipientCount } from "./queries";
import { RecipientCount } from "./RecipientCount";

type Props = { brand: EditorBrand; form: EditorForm<MessageValues>; onClose: () => void };

/** Shows the update as the server renders it, with its audience, and sends it on confirmation. */
export function SendMessageSheet({ brand, form, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { values } = form.api.state;
  const previewQuery = useMessagePreview(brand.id, values);
  const countQuery = useRecipientCount(brand.id, values.kind);
  const count = countQuery.data;
  const skeleton = (
    <SkeletonGroup>
      <SkeletonBlock height={128} borderRadius={radius.md} />
    </SkeletonGroup>
  );
  return (
    <Sheet
      label={t("editorBrands.messages.confirmTitle")}
      onClose={onClose}
      footer={
        <>
          <FormAlert form={form} />
          <ButtonRow>
            <Button label={t("editorBrands.messages.edit")} onPress={onClose} />
            <SubmitButton
              form={form}
              label={
                count
                  ? t("editorBrands.messages.sendTo", { count })
                  : t("editorBrands.messages.send")
              }
              disabled={!count || !previewQuery.data}
            />
          </ButtonRow>
        </>
      }
    >
      <View>
        <AppText variant="title">{t("editorBrands.messages.confirmTitle")}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {t("editorBrands.messages.confirmMessage")}
        </AppText>
      </View>
      <RecipientCount query={countQuery} isBrandActive={brand.active} />
      {previewQuery.data ? (
        <MessagePreview message={previewQuery.data} />
      ) : (
        <QueryFallback query={previewQuery} skeleton={skeleton} />
      )}
    </Sheet>
  );
}
