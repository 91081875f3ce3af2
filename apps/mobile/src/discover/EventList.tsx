import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { ParisTimeNote } from "@/components/ParisTimeNote";
import { formatRelativeDate } from "@/events/formatEvent";
import { useFilterStore } from "@/filters/filterStore";
import type { Listing } from "@/filters/rankEvents";
import { type Translator, useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { getParisDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { ListingRow } from "./ListingRow";
import { buildListItems, isSectionHeader, type ListItem, type SectionHeader } from "./listItems";

function formatSectionTitle(header: SectionHeader, nowMs: number, translator: Translator): string {
  if (header.phase === "ongoing") return translator.t("events.ongoing");
  if (header.phase === "past") return translator.t("discover.past");
  if (header.date === getParisDate(nowMs)) return translator.t("discover.laterToday");
  return formatRelativeDate(header.date, "long", nowMs, translator);
}

function SectionHeaderRow({ header }: { header: SectionHeader }): ReactElement {
  const translator = useI18n();
  const nowMs = useNowMs();
  return (
    <View style={styles.header}>
      <AppText variant="title" style={layout.shrink}>
        {formatSectionTitle(header, nowMs, translator)}
      </AppText>
      <AppText variant="caption" color={colors.textMuted} style={styles.count}>
        {header.eventCount}
      </AppText>
      <ParisTimeNote timeMs={nowMs} />
    </View>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (isSectionHeader(item)) return <SectionHeaderRow header={item} />;
  return <ListingRow event={item.event} session={item.session} />;
}

function getItemKey(item: ListItem): string {
  return isSectionHeader(item) ? `${item.phase}-${item.date}` : item.event.id;
}

export const EventList = memo(function EventList(props: { listings: Listing[] }): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(
    () => useFilterStore.subscribe(() => listRef.current?.scrollToTop({ animated: false })),
    [],
  );
  return (
    <FlashList
      ref={listRef}
      data={buildListItems(props.listings)}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => (isSectionHeader(item) ? "header" : "event")}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  count: { flexGrow: 1 },
});
