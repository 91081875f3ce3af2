import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import type { Position } from "@/geo/position";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { findNearestStations } from "./findNearestStations";
import { LineBadge } from "./LineBadge";
import { computeWalkingMinutes } from "./travelTime";

/** The lines, name and walking time of the station closest to `position`. */
export function NearestStation({ position }: { position: Position }): ReactElement | null {
  const { t } = useI18n();
  const [nearest] = findNearestStations(position, 1);
  if (!nearest) return null;
  const minutes = Math.max(1, Math.ceil(computeWalkingMinutes(nearest.distanceMeters)));
  return (
    <View style={styles.row}>
      {nearest.station.lines.map((line) => (
        <LineBadge key={line} line={line} size={20} />
      ))}
      <AppText variant="caption" color={colors.textMuted} style={layout.shrink}>
        {t("metro.stationWalk", { station: nearest.station.name, minutes })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: spacing.xs } });
