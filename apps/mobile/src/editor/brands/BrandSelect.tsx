import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FieldError } from "@/components/FieldError";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, radius } from "@/theme/tokens";
import type { FieldProps } from "../form/FormField";
import { BrandPickerSheet } from "./BrandPickerSheet";
import { NewBrandSheet } from "./NewBrandSheet";
import { useBrands } from "./queries";

type OpenSheet = { type: "picker" } | { type: "newBrand"; name: string } | null;

/** Selects a brand's id, from the existing brands or by creating one in a sheet. */
export function BrandSelect({
  label,
  value: brandId,
  error,
  onChange,
}: FieldProps<string>): ReactElement {
  const { t } = useI18n();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const brand = useBrands().data?.find(({ id }) => id === brandId);
  const text = brand?.name ?? t(brandId ? "editorBrands.selected" : "editorBrands.select");

  function selectBrand(newBrandId: string): void {
    setOpenSheet(null);
    onChange(newBrandId);
  }

  return (
    <View style={styles.field}>
      <AppText variant="caption" color={colors.textMuted} aria-hidden>
        {label}
      </AppText>
      <SpringPressable
        aria-label={`${label}, ${text}`}
        onPress={() => setOpenSheet({ type: "picker" })}
        style={[styles.box, { borderColor: error ? colors.danger : colors.border }]}
      >
        <AppText
          color={brand ? colors.text : colors.textMuted}
          numberOfLines={1}
          style={layout.fill}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={16} color={colors.textSecondary} />
      </SpringPressable>
      <FieldError message={error} />
      {openSheet?.type === "picker" && (
        <BrandPickerSheet
          selectedBrandId={brandId}
          onSelect={selectBrand}
          onCreate={(name) => setOpenSheet({ type: "newBrand", name })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet?.type === "newBrand" && (
        <NewBrandSheet
          initialName={openSheet.name}
          onCreate={selectBrand}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    ...layout.row,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radius.sm,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
});
