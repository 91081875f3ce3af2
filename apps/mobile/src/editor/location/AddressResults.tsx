import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { apiClient, type Schemas } from "@/api/client";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Icon } from "@/components/Icon";
import { RequestAlert } from "@/components/RequestAlert";
import { RowGroup } from "@/components/RowGroup";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { SpringPressable } from "@/components/SpringPressable";
import { useAnnouncement } from "@/components/useAnnouncement";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, radius, spacing } from "@/theme/tokens";
import { useDebouncedText } from "../form/useDebouncedText";

export type AddressResult = Schemas["AddressResult"];

type Props = {
  searchText: string;
  /** True when the address field already shows an error, which "no result" would repeat. */
  hasFieldError: boolean;
  onSelect: (result: AddressResult) => void;
};

export function AddressResults({ searchText, hasFieldError, onSelect }: Props): ReactElement {
  const { t } = useI18n();
  const params = { q: useDebouncedText(searchText) };
  const query = useQuery({
    queryKey: ["addresses", params],
    queryFn: async () =>
      (await apiClient.get<AddressResult[]>("/editor/addresses", { params })).data,
    placeholderData: keepPreviousData,
  });
  const results = query.data;
  useAnnouncement(
    results?.length ? t("editorEvents.location.resultCount", { count: results.length }) : undefined,
  );

  if (query.isError || query.isPaused) {
    return (
      <>
        <RequestAlert error={query.error} offlineMessage={t("editorEvents.location.offline")} />
        {query.isError && (
          <Button icon="refresh" label={t("common.retry")} onPress={query.refetch} />
        )}
      </>
    );
  }
  const isOutdated = query.isPlaceholderData || params.q !== searchText;
  if (!results || (results.length === 0 && isOutdated)) {
    return (
      <SkeletonGroup>
        <SkeletonBlock height={50} borderRadius={radius.md} />
      </SkeletonGroup>
    );
  }
  if (results.length === 0) {
    return (
      <FieldError message={hasFieldError ? undefined : t("editorEvents.errors.unknownAddress")} />
    );
  }
  return (
    <RowGroup>
      {results.map((result) => (
        <SpringPressable
          key={`${result.label}-${result.lat}-${result.lng}`}
          onPress={() => onSelect(result)}
          style={styles.result}
        >
          <Icon
            name={result.isApproximate ? "location-outline" : "location"}
            size={18}
            color={colors.accent}
          />
          <View style={layout.fill}>
            <AppText>{result.label}</AppText>
            {result.isApproximate && (
              <AppText variant="caption" color={colors.textMuted}>
                {t("editorEvents.location.approximate")}
              </AppText>
            )}
          </View>
        </SpringPressable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  result: { ...layout.row, minHeight: 48, gap: spacing.md, paddingVertical: spacing.sm },
});
