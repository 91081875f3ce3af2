import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { type Translator, useI18n } from "@/i18n/useI18n";
import { LineBadge } from "@/metro/LineBadge";
import { layout } from "@/theme/layout";
import { colors, MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";
import type { Route } from "../planLeg";
import { isFallbackWalk } from "./buildLeg";
import { formatDistance, formatDuration } from "./formatTravel";
import { MetroSteps } from "./MetroSteps";

type Props = {
  route: Route;
  isAlternative: boolean;
  isSelected: boolean;
  gapMinutes: number;
  /** Absent when the leg has only this route. */
  onSelect?: () => void;
};

function describeRoute(route: Route, { t, language }: Translator): string {
  if (route.mode === "walk") {
    if (route.distanceMeters === 0) return t("itinerary.sameAddress");
    return t("itinerary.walk", { distance: formatDistance(route.distanceMeters, language) });
  }
  const stations = route.segments.slice(1).map(({ boardStation }) => boardStation.name);
  if (stations.length === 0) return t("itinerary.direct");
  return t("itinerary.via", { stations: stations.join(", ") });
}

/** A route's lines, duration and lateness, with its steps while it is selected. */
export function RouteCard(props: Props): ReactElement {
  const { route, isAlternative, isSelected, gapMinutes, onSelect } = props;
  const translator = useI18n();
  const { t } = translator;
  const lateMinutes = route.minutes - gapMinutes;
  const isExpanded = isSelected && route.mode === "metro";
  const [title, subtitle] = [
    isAlternative ? t("itinerary.fasterRoute") : route.mode === "metro" && t("itinerary.metro"),
    !isExpanded && describeRoute(route, translator),
    isFallbackWalk(route) && t("itinerary.noMetroRoute"),
  ].filter(Boolean);

  const content = (
    <>
      <View style={styles.summary}>
        <View style={styles.badges}>
          {route.mode === "walk" && <Icon name="walk" size={22} color={colors.walking} />}
          {route.segments.map(({ line, boardStation }) => (
            <LineBadge key={boardStation.id} line={line} />
          ))}
        </View>
        <View style={layout.fill}>
          <AppText variant={isSelected ? "bodyStrong" : "body"}>{title}</AppText>
          {!!subtitle && (
            <AppText variant="caption" color={colors.textMuted}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.duration}>
          <AppText variant="bodyStrong" color={lateMinutes > 0 ? colors.warning : colors.text}>
            {formatDuration(route.minutes)}
          </AppText>
          {lateMinutes > 0 && (
            <AppText variant="caption" color={colors.warning} style={styles.lateness}>
              {t("itinerary.late", { duration: formatDuration(lateMinutes) })}
            </AppText>
          )}
        </View>
      </View>
      {isExpanded && <MetroSteps route={route} />}
    </>
  );
  if (!onSelect) return <View style={styles.card}>{content}</View>;
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.text },
  summary: { ...layout.row, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
  badges: { flexDirection: "row", minWidth: 24, gap: 2 },
  duration: { maxWidth: "42%", alignItems: "flex-end" },
  lateness: { textAlign: "right" },
});
