import type { ReactElement } from "react";
import { AppText } from "@/components/AppText";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import { FormAlert } from "../form/FormAlert";
import { RestoredNotice } from "../form/RestoredNotice";
import { SubmitButton } from "../form/SubmitButton";
import { BrandFields } from "./BrandFields";
import { useBrandForm } from "./useBrandForm";

type Props = { initialName: string; onCreate: (brandId: string) => void; onClose: () => void };

export function NewBrandSheet({ initialName, onCreate, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const form = useBrandForm({ initialName, onSuccess: onCreate });
  return (
    <Sheet
      label={t("editorBrands.newBrand")}
      onClose={onClose}
      footer={
        <>
          <FormAlert form={form} />
          <SubmitButton form={form} label={t("editorBrands.save")} />
        </>
      }
    >
      <AppText variant="title">{t("editorBrands.newBrand")}</AppText>
      {form.isRestored && <RestoredNotice onDiscard={form.discardChanges} />}
      <BrandFields form={form} />
    </Sheet>
  );
}
