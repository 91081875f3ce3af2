import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { RequestAlert } from "@/components/RequestAlert";
import { SearchField } from "@/components/SearchField";
import { StatusView } from "@/components/StatusView";
import { EventListSkeleton } from "@/events/EventRow";
import { useI18n } from "@/i18n/useI18n";
import { spacing } from "@/theme/tokens";
import { useDebouncedText } from "../form/useDebouncedText";
import { EditorList } from "../list/EditorList";
import { ListScreen } from "../list/ListScreen";
import { EVENTS_ROUTE, NEW_EVENT_ROUTE } from "../routes";
import { EditorEventRow } from "./EditorEventRow";
import type { EventStatus } from "./eventValues";
import { useEditorEvents } from "./queries";

const STATUS_FILTERS = [undefined, "draft", "published", "cancelled", "ended"] as const;

function NextPageStatus({ query }: { query: ReturnType<typeof useEditorEvents> }): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.footer}>
      <RequestAlert error={query.error} offlineMessage={t("common.offlineMessage")} />
      <Button
        label={t("editorEvents.list.loadMore")}
        isBusy={query.isFetching}
        onPress={query.fetchNextPage}
      />
    </View>
  );
}

export function EventListScreen(): ReactElement {
  const { t } = useI18n();
  const [status, setStatus] = useState<EventStatus>();
  const [searchText, setSearchText] = useState("");
  const debouncedSearchText = useDebouncedText(searchText.trim());
  const query = useEditorEvents(status, debouncedSearchText);
  const isFiltered = status !== undefined || debouncedSearchText !== "";
  // Offline, the previous filter's rows would stay under the new filter's name.
  const items = query.isPlaceholderData && query.isPaused ? undefined : query.data?.items;

  function formatFilterLabel(filter: EventStatus | undefined): string {
    const label = t(`editorEvents.list.filters.${filter ?? "all"}`);
    const counts = query.data?.statusCounts;
    if (!counts) return label;
    const totalCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
    return `${label} · ${filter ? counts[filter] : totalCount}`;
  }

  function clearFilters(): void {
    setStatus(undefined);
    setSearchText("");
  }

  const emptyState = isFiltered ? (
    <StatusView icon="search-outline" title={t("editorEvents.list.noMatch")}>
      <Button label={t("editorEvents.list.showAll")} onPress={clearFilters} />
    </StatusView>
  ) : (
    <StatusView
      icon="calendar-outline"
      title={t("editorEvents.list.emptyTitle")}
      message={t("editorEvents.list.emptyMessage")}
    />
  );

  return (
    <ListScreen
      title={t("editorEvents.list.title")}
      createLabel={t("editorEvents.newEvent")}
      createPath={NEW_EVENT_ROUTE}
    >
      <View style={styles.search}>
        <SearchField
          label={t("editorEvents.list.search")}
          placeholder={t("editorEvents.list.searchPlaceholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          {STATUS_FILTERS.map((filter) => (
            <Chip
              key={filter ?? "all"}
              role="radio"
              label={formatFilterLabel(filter)}
              isSelected={filter === status}
              onPress={() => setStatus(filter)}
            />
          ))}
        </ScrollView>
      </View>
      <EditorList
        // A new filter starts at the top of the list.
        key={`${status}-${debouncedSearchText}`}
        path={EVENTS_ROUTE}
        query={query}
        items={items}
        renderItem={({ item }) => <EditorEventRow event={item} />}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
        skeleton={<EventListSkeleton />}
        emptyState={emptyState}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg },
});
