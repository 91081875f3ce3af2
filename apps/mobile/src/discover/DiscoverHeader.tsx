import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { GlassSurface } from "@/components/GlassSurface";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { SearchField } from "@/components/SearchField";
import { SpringPressable } from "@/components/SpringPressable";
import { FilterSheet } from "@/filters/FilterSheet";
import { useFilterStore } from "@/filters/filterStore";
import { countSheetFilters } from "@/filters/filters";
import { QuickFilterBar } from "@/filters/QuickFilterBar";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";

// Below this width, the view toggle drops its text to leave room for the search field.
const MIN_WIDTH_FOR_TOGGLE_TEXT = 370;

type Props = { isListVisible: boolean; onToggleView: () => void };

function ViewToggle({ isListVisible, onToggleView }: Props): ReactElement {
  const { t } = useI18n();
  const { width, fontScale } = useWindowDimensions();
  const label = t(isListVisible ? "discover.map" : "discover.list");
  const icon = isListVisible ? "map-outline" : "list";
  if (width / fontScale < MIN_WIDTH_FOR_TOGGLE_TEXT) {
    return <IconButton icon={icon} label={label} onPress={onToggleView} />;
  }
  return (
    <SpringPressable aria-label={label} onPress={onToggleView}>
      <GlassSurface style={styles.toggle}>
        <Icon name={icon} size={17} />
        <AppText variant="captionStrong">{label}</AppText>
      </GlassSurface>
    </SpringPressable>
  );
}

function FilterButton(): ReactElement {
  const { t } = useI18n();
  const count = useFilterStore(countSheetFilters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      <IconButton
        icon="options-outline"
        label={count > 0 ? t("filters.activeCount", { count }) : t("filters.title")}
        onPress={() => setIsSheetOpen(true)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="overline" color={colors.textOnAccent} allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

export function DiscoverHeader(props: Props): ReactElement {
  const { t } = useI18n();
  const searchText = useFilterStore((filters) => filters.searchText);
  return (
    <>
      <View style={styles.searchRow}>
        <View style={layout.fill}>
          <SearchField
            label={t("discover.search")}
            placeholder={t("discover.searchPlaceholder")}
            value={searchText}
            onChangeText={(text) => useFilterStore.setState({ searchText: text })}
          />
        </View>
        <FilterButton />
        <ViewToggle {...props} />
      </View>
      <QuickFilterBar />
      <OfflineBanner />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { ...layout.row, paddingHorizontal: spacing.lg },
  toggle: { ...layout.row, gap: 6, height: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  badge: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
});
