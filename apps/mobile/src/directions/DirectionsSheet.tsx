import { openURL } from "expo-linking";
import { type ReactElement, useMemo, useState } from "react";
import { Platform, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { showToast } from "@/components/toast";
import { type FashionEvent, getLocalizedText } from "@/events/event";
import { formatAddress } from "@/events/formatEvent";
import type { Position } from "@/geo/position";
import { useI18n } from "@/i18n/useI18n";
import { type RouteKind, selectRoute } from "@/itinerary/legs/buildLeg";
import { RouteOptions } from "@/itinerary/legs/RouteOptions";
import { planLeg } from "@/itinerary/planLeg";
import { usePositionRequest } from "@/map/usePositionRequest";
import { useUserPosition } from "@/map/userPosition";
import { NearestStation } from "@/metro/NearestStation";
import { colors } from "@/theme/tokens";
import { useNowMs } from "@/time/useNowMs";

type Props = {
  event: FashionEvent;
  /** The origin when the user's position is unknown. */
  previousEvent?: FashionEvent;
  /** The time for travel, which decides the route that starts selected. */
  availableMinutes?: number;
  initialRouteKind?: RouteKind;
  onClose: () => void;
};

/** Apple Maps' transit directions on iOS; on Android, the position in the user's maps app. */
function buildMapsUrl({ lat, lng }: Position): string {
  return Platform.OS === "ios"
    ? `maps://?daddr=${lat},${lng}&dirflg=r`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

export function DirectionsSheet(props: Props): ReactElement {
  const { event, previousEvent, availableMinutes = Infinity, onClose } = props;
  const { t, language } = useI18n();
  const nowMs = useNowMs();
  const userPosition = useUserPosition();
  const positionRequest = usePositionRequest();
  const [selectedKind, setSelectedKind] = useState(props.initialRouteKind);
  const origin = userPosition ?? previousEvent;
  const plan = useMemo(() => origin && planLeg(origin, event), [origin, event]);
  const originLabel =
    previousEvent && !userPosition
      ? t("directions.fromEvent", { title: getLocalizedText(previousEvent.title, language) })
      : t("directions.fromPosition");

  function openMapsApp(): void {
    openURL(buildMapsUrl(event)).catch(() =>
      showToast({ severity: "error", message: t("directions.noMapsApp") }),
    );
  }

  return (
    <Sheet
      label={t("directions.title")}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon="map-outline"
          label={t("directions.openMapsApp")}
          onPress={openMapsApp}
        />
      }
    >
      <View>
        <AppText variant="title" numberOfLines={2}>
          {getLocalizedText(event.title, language)}
        </AppText>
        <AppText color={colors.textMuted} selectable>
          {formatAddress(event)}
        </AppText>
      </View>
      {plan ? (
        <Section title={originLabel}>
          <RouteOptions
            plan={plan}
            selectedRoute={selectRoute(plan, availableMinutes, selectedKind)}
            gapMinutes={Infinity}
            departureMs={nowMs}
            onSelect={setSelectedKind}
          />
          <AppText variant="caption" color={colors.textMuted}>
            {t("itinerary.estimates")}
          </AppText>
        </Section>
      ) : (
        <Section title={t("directions.nearestStation")}>
          <NearestStation position={event} />
        </Section>
      )}
      {!userPosition && (
        <Button
          icon="navigate-outline"
          label={t("directions.usePosition")}
          isBusy={positionRequest.isPending}
          onPress={positionRequest.mutate}
        />
      )}
    </Sheet>
  );
}
