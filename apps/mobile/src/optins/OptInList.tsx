import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { QueryFallback } from "@/components/QueryFallback";
import { RowGroup } from "@/components/RowGroup";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { useI18n } from "@/i18n/useI18n";
import { colors, radius, spacing } from "@/theme/tokens";
import { OptInRow } from "./OptInRow";
import { useActiveOptIns } from "./queries";

export function OptInList(): ReactElement {
  const { t } = useI18n();
  const query = useActiveOptIns();
  if (!query.data) {
    const skeleton = (
      <SkeletonGroup>
        <SkeletonBlock height={70} borderRadius={radius.md} />
      </SkeletonGroup>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <RowGroup>
      {query.data.map((optIn) => (
        <OptInRow key={optIn.id} optIn={optIn} />
      ))}
      {query.data.length === 0 && (
        <AppText color={colors.textMuted} style={styles.emptyMessage}>
          {t("optIns.empty")}
        </AppText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ emptyMessage: { paddingVertical: spacing.md } });
