import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { InlineAlert } from "@/components/InlineAlert";
import { type Translator, useI18n } from "@/i18n/useI18n";
import { colors, spacing } from "@/theme/tokens";
import type { Leg, RouteKind } from "../legs/buildLeg";
import { formatDuration } from "../legs/formatTravel";
import { RouteOptions } from "../legs/RouteOptions";
import { FitDayButton } from "../plan/FitDayButton";
import type { Day } from "../plan/useDay";
import { STOP_BADGE_SIZE } from "./StopBadge";
import { StopRow } from "./StopRow";

type Props = { day: Day; legs: Leg[]; onSelectRoute: (legId: string, kind: RouteKind) => void };

function describeGap({ gapMinutes }: Leg, { t }: Translator): string {
  if (gapMinutes < 0) return t("itinerary.overlap");
  return t("itinerary.notEnoughTime", { duration: formatDuration(gapMinutes) });
}

/** The day's stops, with the leg that follows each. */
export function StepList({ day, legs, onSelectRoute }: Props): ReactElement {
  const translator = useI18n();
  return (
    <View>
      {day.stops.map((stop, index) => {
        const leg = legs[index];
        return (
          <Fragment key={stop.sessionId}>
            <StopRow stop={stop} number={index + 1} />
            {leg && (
              <View style={styles.leg}>
                <RouteOptions
                  plan={leg.plan}
                  selectedRoute={leg.route}
                  gapMinutes={leg.gapMinutes}
                  departureMs={leg.departureMs}
                  onSelect={(kind) => onSelectRoute(leg.id, kind)}
                />
                {!leg.feasible && (
                  <View>
                    <InlineAlert severity="warning" message={describeGap(leg, translator)} />
                    {!day.plan && <FitDayButton day={day} variant="link" />}
                  </View>
                )}
              </View>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  leg: {
    gap: spacing.sm,
    marginLeft: STOP_BADGE_SIZE / 2 - 1,
    paddingLeft: STOP_BADGE_SIZE / 2 - 1 + spacing.sm,
    paddingVertical: spacing.xs,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
});
