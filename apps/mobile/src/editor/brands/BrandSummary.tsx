import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { BrandAvatar } from "@/components/BrandAvatar";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import type { EditorBrand } from "./brandValues";

export function BrandSummary({ brand }: { brand: EditorBrand }): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.summary}>
      <BrandAvatar name={brand.name} logoUrl={brand.logoUrl} size={44} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {brand.name}
        </AppText>
        <AppText variant="caption" color={colors.textMuted} numberOfLines={1}>
          {!brand.active && (
            <AppText variant="captionStrong" color={colors.warning}>
              {`${t("editorBrands.inactive")} · `}
            </AppText>
          )}
          {brand.contactEmail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { ...layout.row, flexGrow: 1, flexShrink: 1, gap: spacing.md },
});
