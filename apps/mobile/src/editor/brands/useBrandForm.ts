import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import { type EditorForm, useEditorForm } from "../form/useEditorForm";
import { getBrandRoute, NEW_BRAND_ROUTE } from "../routes";
import {
  type BrandValues,
  createBrandValues,
  type EditorBrand,
  toBrandValues,
  validateBrandValues,
} from "./brandValues";
import { saveBrand } from "./queries";

type Options = {
  /** Undefined for a new brand, which starts with `initialName`. */
  brand?: EditorBrand;
  initialName?: string;
  onSuccess: (brandId: string) => void;
};

export function useBrandForm({
  brand,
  initialName = "",
  onSuccess,
}: Options): EditorForm<BrandValues> {
  const { t } = useI18n();
  return useEditorForm({
    path: brand ? getBrandRoute(brand.id) : NEW_BRAND_ROUTE,
    initialValues: brand ? toBrandValues(brand) : createBrandValues(initialName, t),
    record: brand,
    getTitle: (values) => values.name,
    validateValues: (values) => validateBrandValues(values, t),
    sendValues: async ({ values, version }) => {
      await saveBrand(version, values);
      showToast({ severity: "success", message: t("editorBrands.saved") });
    },
    onSuccess,
  });
}
