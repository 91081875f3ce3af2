import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { SearchField } from "@/components/SearchField";
import { StatusView } from "@/components/StatusView";
import { useI18n } from "@/i18n/useI18n";
import { colors, spacing } from "@/theme/tokens";
import { EditorList } from "../list/EditorList";
import { ListRow } from "../list/ListRow";
import { ListScreen } from "../list/ListScreen";
import { RowsSkeleton } from "../list/RowsSkeleton";
import { BRANDS_ROUTE, getBrandRoute, getMessagesRoute, NEW_BRAND_ROUTE } from "../routes";
import { BrandSummary } from "./BrandSummary";
import { type EditorBrand, filterBrands } from "./brandValues";
import { useBrands } from "./queries";

function BrandRow({ brand }: { brand: EditorBrand }): ReactElement {
  const { t } = useI18n();
  return (
    <ListRow
      label={brand.active ? brand.name : `${brand.name}, ${t("editorBrands.inactive")}`}
      path={getBrandRoute(brand.id)}
      accessory={
        <IconButton
          variant="plain"
          icon="paper-plane-outline"
          color={colors.textSecondary}
          label={t("editorBrands.messages.openNamed", { brand: brand.name })}
          onPress={() => router.navigate(getMessagesRoute(brand.id))}
        />
      }
    >
      <BrandSummary brand={brand} />
    </ListRow>
  );
}

export function BrandListScreen(): ReactElement {
  const { t } = useI18n();
  const [searchText, setSearchText] = useState("");
  const query = useBrands();
  const emptyState = query.data?.length ? (
    <StatusView icon="search-outline" title={t("editorBrands.noMatch")}>
      <Button label={t("editorBrands.showAll")} onPress={() => setSearchText("")} />
    </StatusView>
  ) : (
    <StatusView
      icon="pricetags-outline"
      title={t("editorBrands.emptyTitle")}
      message={t("editorBrands.emptyMessage")}
    />
  );
  return (
    <ListScreen
      title={t("editorBrands.title")}
      createLabel={t("editorBrands.newBrand")}
      createPath={NEW_BRAND_ROUTE}
    >
      <View style={styles.search}>
        <SearchField
          label={t("editorBrands.search")}
          placeholder={t("editorBrands.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <EditorList
        path={BRANDS_ROUTE}
        query={query}
        items={query.data && filterBrands(query.data, searchText)}
        renderItem={({ item }) => <BrandRow brand={item} />}
        skeleton={<RowsSkeleton rowHeight={52} />}
        emptyState={emptyState}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
