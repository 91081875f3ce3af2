import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api/connectivity";
import { Chip } from "@/components/Chip";
import { useI18n } from "@/i18n/useI18n";
import { colors, spacing } from "@/theme/tokens";

/** Says that the results still lack the ended events that the date filter covers. */
export function EndedEventsStatus({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  if (query.data) return null;
  return (
    <View role="status" style={styles.status}>
      {query.error && !isOffline ? (
        <Chip
          icon="refresh"
          iconColor={colors.danger}
          label={t("discover.retryPastEvents")}
          onPress={query.refetch}
        />
      ) : (
        <Chip label={t(isOffline ? "discover.pastEventsOffline" : "discover.loadingPastEvents")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { alignSelf: "center", marginHorizontal: spacing.lg } });
