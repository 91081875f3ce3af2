import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StatusView } from "@/components/StatusView";
import { useI18n } from "@/i18n/useI18n";
import { spacing } from "@/theme/tokens";
import { BrandSummary } from "../brands/BrandSummary";
import { useBrands } from "../brands/queries";
import { EditorList } from "../list/EditorList";
import { ListScreen } from "../list/ListScreen";
import { RowsSkeleton } from "../list/RowsSkeleton";
import { getMessagesRoute, getNewMessageRoute } from "../routes";
import { MessageCard } from "./MessageCard";
import { useBrandMessages } from "./queries";

export function MessageListScreen({ brandId }: { brandId: string }): ReactElement {
  const { t } = useI18n();
  const brand = useBrands().data?.find(({ id }) => id === brandId);
  const query = useBrandMessages(brandId);
  return (
    <ListScreen
      title={t("editorBrands.messages.title")}
      createLabel={t("editorBrands.messages.write")}
      createPath={getNewMessageRoute(brandId)}
    >
      {brand && (
        <View style={styles.brand}>
          <BrandSummary brand={brand} />
        </View>
      )}
      <EditorList
        path={getMessagesRoute(brandId)}
        query={query}
        items={query.data}
        renderItem={({ item }) => <MessageCard message={item} />}
        skeleton={<RowsSkeleton rowHeight={104} />}
        emptyState={
          <StatusView
            icon="paper-plane-outline"
            title={t("editorBrands.messages.emptyTitle")}
            message={t("editorBrands.messages.emptyMessage")}
          />
        }
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
