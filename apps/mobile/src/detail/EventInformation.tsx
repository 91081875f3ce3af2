import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Chip, ChipGroup } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { InlineAlert } from "@/components/InlineAlert";
import { EventTypeLabel } from "@/events/EventTypeLabel";
import { type FashionEvent, getLocalizedText, isEventOngoing } from "@/events/event";
import { formatAddress, formatEntry } from "@/events/formatEvent";
import { CATEGORIES, PERKS } from "@/i18n/suggestedValues";
import { useI18n } from "@/i18n/useI18n";
import { NearestStation } from "@/metro/NearestStation";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { useNowMs } from "@/time/useNowMs";
import { DetailRow } from "./DetailRow";
import { SessionsRow } from "./SessionsRow";

const LONG_TITLE_LENGTH = 40;

/** Opens `url` in the in-app browser, or in the system's handler on a phone that has none. */
function openEntryLink(url: string): void {
  const appearance = { toolbarColor: colors.sheet, controlsColor: colors.accent };
  openBrowserAsync(url, appearance).catch(() => openURL(url));
}

export function EventInformation({ event }: { event: FashionEvent }): ReactElement {
  const translator = useI18n();
  const { t, language } = translator;
  const nowMs = useNowMs();
  const { entryUrl } = event;
  const title = getLocalizedText(event.title, language);
  const description = getLocalizedText(event.description, language);
  const category = CATEGORIES.formatValue(event.category, language);
  const isCancelled = event.status === "cancelled";
  const hasEnded = event.sessions.every((session) => session.endMs <= nowMs);

  return (
    <View style={styles.information}>
      <View style={styles.heading}>
        <View style={styles.labels}>
          <EventTypeLabel eventType={event.type} />
          {isEventOngoing(event, nowMs) && (
            <View style={styles.ongoingLabel}>
              <Icon name="ellipse" size={9} color={colors.ongoing} />
              <AppText variant="captionStrong" color={colors.ongoing}>
                {t("events.ongoing")}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant={title.length > LONG_TITLE_LENGTH ? "title" : "largeTitle"}>
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>
          {[event.brand.name, category].filter(Boolean).join(" · ")}
        </AppText>
      </View>
      {isCancelled && <InlineAlert severity="error" message={t("detail.cancelled")} />}
      {hasEnded && !isCancelled && <InlineAlert severity="info" message={t("detail.ended")} />}
      <SessionsRow event={event} />
      <DetailRow icon="location-outline" title={formatAddress(event)}>
        <NearestStation position={event} />
      </DetailRow>
      <DetailRow icon="enter-outline" title={formatEntry(event, translator)}>
        {event.entryDetails !== "" && (
          <AppText variant="caption" color={colors.textMuted} selectable>
            {event.entryDetails}
          </AppText>
        )}
        {entryUrl !== null && (
          <ChipGroup>
            <Chip
              icon="open-outline"
              iconColor={colors.accent}
              label={t(`detail.entryLinks.${event.entry}`)}
              onPress={() => openEntryLink(entryUrl)}
            />
          </ChipGroup>
        )}
      </DetailRow>
      {event.perks.length > 0 && (
        <ChipGroup>
          {event.perks.map((perk) => (
            <Chip key={perk} label={PERKS.formatValue(perk, language)} />
          ))}
        </ChipGroup>
      )}
      {description !== "" && (
        <AppText color={colors.textSecondary} selectable>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  information: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  labels: { ...layout.row, justifyContent: "space-between" },
  ongoingLabel: { ...layout.row, gap: 6 },
});
