import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { useI18n } from "@/i18n/useI18n";
import { type FittedPlan, listUnfittedEvents } from "@/itinerary/plan/fittedPlan";
import { layout } from "@/theme/layout";
import { colors, MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";

type Props = { plan: FittedPlan; onPress: () => void };

/** Counts the bookmarked events that the fitted grid does not show. */
export function UnfittedBanner({ plan, onPress }: Props): ReactElement | null {
  const { t } = useI18n();
  const count = listUnfittedEvents(plan).length;
  if (count === 0) return null;
  const label = t("plan.unfitted", { count });
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.banner}>
      <Icon name="hourglass-outline" size={16} color={colors.warning} />
      <AppText variant="captionStrong" color={colors.warning} style={layout.fill}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color={colors.warning} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.warningSurface,
  },
});
