import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { QueryFallback } from "@/components/QueryFallback";
import { Sheet } from "@/components/Sheet";
import { SpringPressable } from "@/components/SpringPressable";
import { TextField } from "@/components/TextField";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors } from "@/theme/tokens";
import { RowsSkeleton } from "../list/RowsSkeleton";
import { BrandSummary } from "./BrandSummary";
import { filterBrands } from "./brandValues";
import { useBrands } from "./queries";

// A sheet's content is not virtualized; the search reaches the other brands.
const MAX_ROW_COUNT = 30;

type Props = {
  selectedBrandId: string;
  onSelect: (brandId: string) => void;
  onCreate: (name: string) => void;
  onClose: () => void;
};

export function BrandPickerSheet({
  selectedBrandId,
  onSelect,
  onCreate,
  onClose,
}: Props): ReactElement {
  const { t } = useI18n();
  const [searchText, setSearchText] = useState("");
  const query = useBrands();
  const name = searchText.trim();
  const brands = filterBrands(query.data ?? [], name);
  const createLabel = name ? t("editorBrands.createNamed", { name }) : t("editorBrands.newBrand");
  return (
    <Sheet
      label={t("editorBrands.choose")}
      onClose={onClose}
      footer={<Button icon="add" label={createLabel} onPress={() => onCreate(name)} />}
    >
      <AppText variant="title">{t("editorBrands.choose")}</AppText>
      <TextField
        label={t("editorBrands.search")}
        icon="search-outline"
        value={searchText}
        maxLength={100}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setSearchText}
      />
      <View>
        {!query.data && (
          <QueryFallback
            query={query}
            skeleton={<RowsSkeleton rowHeight={48} paddingHorizontal={0} />}
          />
        )}
        {query.data && brands.length === 0 && (
          <AppText color={colors.textMuted}>
            {t(name ? "editorBrands.noMatch" : "editorBrands.emptyTitle")}
          </AppText>
        )}
        {brands.slice(0, MAX_ROW_COUNT).map((brand) => (
          <SpringPressable
            key={brand.id}
            role="radio"
            aria-label={brand.name}
            aria-checked={brand.id === selectedBrandId}
            onPress={() => onSelect(brand.id)}
            style={styles.row}
          >
            <BrandSummary brand={brand} />
            {brand.id === selectedBrandId && <Icon name="checkmark" color={colors.accent} />}
          </SpringPressable>
        ))}
      </View>
      {brands.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color={colors.textMuted}>
          {t("editorBrands.searchForMore")}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, paddingVertical: 6 } });
