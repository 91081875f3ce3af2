import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api/connectivity";
import { getUserMessage } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FLOATING_CARD_STYLE } from "@/components/floatingCard";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { useAnnouncement } from "@/components/useAnnouncement";
import { useCatalog } from "@/events/queries";
import { clearFilters, useHasActiveFilters } from "@/filters/filterStore";
import { useI18n } from "@/i18n/useI18n";
import { colors, spacing } from "@/theme/tokens";

type Props = { title: string; message: string; action?: { label: string; onPress: () => void } };

export function MapStatusCard({ title, message, action }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

/** Says why the map has no pins. */
export function EmptyMapCard(): ReactElement {
  const { t } = useI18n();
  const catalog = useCatalog();
  const isOffline = useIsOffline();
  const hasActiveFilters = useHasActiveFilters();
  if (catalog.data && hasActiveFilters) {
    return (
      <MapStatusCard
        title={t("discover.noMatches")}
        message={t("discover.noMatchesMessage")}
        action={{ label: t("filters.clear"), onPress: clearFilters }}
      />
    );
  }
  if (catalog.data) {
    return (
      <MapStatusCard
        title={t("discover.emptyCatalog")}
        message={t("discover.emptyCatalogMessage")}
      />
    );
  }
  if (isOffline) {
    return (
      <MapStatusCard title={t("common.offlineTitle")} message={t("discover.firstLaunchOffline")} />
    );
  }
  if (catalog.error) {
    return (
      <MapStatusCard
        title={t("common.loadErrorTitle")}
        message={getUserMessage(catalog.error)}
        action={{ label: t("common.retry"), onPress: catalog.refetch }}
      />
    );
  }
  return (
    <View style={styles.card}>
      <SkeletonGroup style={styles.skeleton}>
        <SkeletonBlock width="55%" height={16} />
        <SkeletonBlock width="80%" height={12} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING_CARD_STYLE, gap: spacing.md, padding: spacing.lg },
  text: { gap: spacing.xs },
  skeleton: { gap: spacing.md },
});
