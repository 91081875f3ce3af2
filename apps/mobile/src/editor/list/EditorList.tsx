import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { QueryFallback, type RetryableQuery } from "@/components/QueryFallback";
import { layout } from "@/theme/layout";
import { UnsavedFormList } from "./UnsavedFormList";

type Props<Item> = Pick<
  FlashListProps<Item>,
  "renderItem" | "onEndReached" | "ListFooterComponent"
> & {
  /** Undefined until `query` has data. */
  items: Item[] | undefined;
  query: RetryableQuery;
  /** The list's route. Unsaved forms of the routes below it appear above the items. */
  path: string;
  skeleton: ReactNode;
  emptyState: ReactNode;
};

/** A list of records with its loading, failed, offline and empty states. */
export function EditorList<Item extends { id: string }>({
  items,
  query,
  path,
  skeleton,
  emptyState,
  ...listProps
}: Props<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const unsavedForms = <UnsavedFormList pathPrefix={path} />;

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  if (!items?.length) {
    return (
      <View style={layout.fill}>
        {unsavedForms}
        {items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      </View>
    );
  }
  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={unsavedForms}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
