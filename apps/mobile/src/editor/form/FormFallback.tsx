import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { QueryFallback, type RetryableQuery } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { spacing } from "@/theme/tokens";

const FIELD_HEIGHTS = [128, 80, 48, 140];

/** What a form's screen shows until its record has loaded. */
export function FormFallback({
  title,
  query,
}: {
  title: string;
  query: RetryableQuery;
}): ReactElement {
  const skeleton = (
    <SkeletonGroup style={styles.form}>
      {FIELD_HEIGHTS.map((height) => (
        <View key={height} style={styles.field}>
          <SkeletonBlock width="30%" height={12} />
          <SkeletonBlock height={height} />
        </View>
      ))}
    </SkeletonGroup>
  );
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: spacing.lg, overflow: "hidden", paddingHorizontal: spacing.lg },
  field: { gap: spacing.sm },
});
