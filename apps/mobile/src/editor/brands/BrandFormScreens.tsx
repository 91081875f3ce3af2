import { router } from "expo-router";
import type { ReactElement } from "react";
import { AppText } from "@/components/AppText";
import { LabeledRow } from "@/components/LabeledRow";
import { RowGroup } from "@/components/RowGroup";
import { useI18n } from "@/i18n/useI18n";
import { colors } from "@/theme/tokens";
import { ChoiceField } from "../form/ChoiceField";
import { FormFallback } from "../form/FormFallback";
import { FormField } from "../form/FormField";
import { FormScreen } from "../form/FormScreen";
import { useRecord } from "../form/records";
import { SubmitButton } from "../form/SubmitButton";
import { BRANDS_ROUTE, getMessagesRoute } from "../routes";
import { BrandFields } from "./BrandFields";
import type { EditorBrand } from "./brandValues";
import { useBrandForm } from "./useBrandForm";

function BrandForm({ title, brand }: { title: string; brand?: EditorBrand }): ReactElement {
  const { t } = useI18n();
  const form = useBrandForm({ brand, onSuccess: () => router.dismissTo(BRANDS_ROUTE) });
  const statusOptions = [
    { value: true, label: t("editorBrands.active") },
    { value: false, label: t("editorBrands.inactive") },
  ];
  return (
    <FormScreen
      form={form}
      title={title}
      actions={<SubmitButton form={form} label={t("editorBrands.save")} />}
    >
      <BrandFields form={form} />
      <FormField form={form} name="active">
        {(field) => (
          <>
            <ChoiceField {...field} options={statusOptions} />
            <AppText variant="caption" color={colors.textMuted}>
              {t("editorBrands.inactiveHint")}
            </AppText>
          </>
        )}
      </FormField>
      {brand && (
        <RowGroup>
          <LabeledRow
            label={t("editorBrands.messages.title")}
            onPress={() => router.navigate(getMessagesRoute(brand.id))}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function NewBrandScreen(): ReactElement {
  const { t } = useI18n();
  return <BrandForm title={t("editorBrands.newBrand")} />;
}

export function EditBrandScreen({ brandId }: { brandId: string }): ReactElement {
  const title = useI18n().t("editorBrands.editBrand");
  const query = useRecord("brands", brandId);
  if (!query.data) return <FormFallback title={title} query={query} />;
  return <BrandForm title={title} brand={query.data} />;
}
