import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { InlineAlert } from "@/components/InlineAlert";
import { useI18n } from "@/i18n/useI18n";
import { spacing } from "@/theme/tokens";
import type { LegPlan, Route } from "../planLeg";
import { isNightRoute, type RouteKind } from "./buildLeg";
import { RouteCard } from "./RouteCard";

const ROUTE_KINDS: RouteKind[] = ["standardRoute", "alternativeRoute"];

type Props = {
  plan: LegPlan;
  selectedRoute: Route;
  /** A route that takes longer is marked as late. */
  gapMinutes: number;
  departureMs: number;
  onSelect: (kind: RouteKind) => void;
};

export function RouteOptions(props: Props): ReactElement {
  const { plan, selectedRoute, gapMinutes, departureMs, onSelect } = props;
  const { t } = useI18n();
  const hasChoice = plan.alternativeRoute !== null;
  return (
    <View role={hasChoice ? "radiogroup" : undefined} style={styles.options}>
      {ROUTE_KINDS.map((kind) => {
        const route = plan[kind];
        return (
          route && (
            <RouteCard
              key={kind}
              route={route}
              isAlternative={kind === "alternativeRoute"}
              isSelected={route === selectedRoute}
              gapMinutes={gapMinutes}
              onSelect={hasChoice ? () => onSelect(kind) : undefined}
            />
          )
        );
      })}
      {isNightRoute(selectedRoute, departureMs) && (
        <InlineAlert severity="warning" message={t("itinerary.nightWarning")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
