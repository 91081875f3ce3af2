import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { useI18n } from "@/i18n/useI18n";
import { LineBadge } from "@/metro/LineBadge";
import { METRO_LINES } from "@/metro/lines";
import { colors, spacing } from "@/theme/tokens";
import type { MetroRoute, Walk } from "../planLeg";

const BADGE_SIZE = 20;

type StepProps = { marker: ReactNode; title: string; detail: string };

function Step({ marker, title, detail }: StepProps): ReactElement {
  return (
    <View style={styles.step}>
      <View style={styles.marker}>{marker}</View>
      <View style={styles.text}>
        <AppText variant="captionStrong">{title}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

/** Where to board, change and get off, beside a strip in each line's color. */
export function MetroSteps({ route }: { route: MetroRoute }): ReactElement {
  const { t } = useI18n();
  const walkIcon = <Icon name="walk" size={18} color={colors.walking} />;
  const getMinutes = (walk: Walk): number => Math.max(1, walk.minutes);
  return (
    <View>
      <View style={styles.step}>
        <View style={styles.marker}>{walkIcon}</View>
        <AppText variant="caption" color={colors.textMuted} style={styles.text}>
          {t("itinerary.walkToStation", { minutes: getMinutes(route.walkToStation) })}
        </AppText>
      </View>
      {route.segments.map(({ line, boardStation, terminus, stopCount }, index) => (
        <Step
          key={boardStation.id}
          marker={
            <>
              <LineBadge line={line} size={BADGE_SIZE} />
              <View style={[styles.lineStrip, { backgroundColor: METRO_LINES[line].color }]} />
            </>
          }
          title={t(index === 0 ? "itinerary.board" : "itinerary.change", {
            station: boardStation.name,
          })}
          detail={t("itinerary.direction", { terminus, count: stopCount })}
        />
      ))}
      <Step
        marker={walkIcon}
        title={t("itinerary.alight", { station: route.segments.at(-1)?.alightStation.name })}
        detail={t("itinerary.walkFromStation", { minutes: getMinutes(route.walkFromStation) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: spacing.sm },
  marker: { width: 24, alignItems: "center" },
  lineStrip: { flex: 1, width: 4, marginVertical: 2, borderRadius: 2 },
  text: { flex: 1, paddingTop: 1, paddingBottom: spacing.sm },
});
