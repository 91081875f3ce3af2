import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "@/api/client";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { EventTypeLabel } from "@/events/EventTypeLabel";
import { getLocalizedText } from "@/events/event";
import { Poster } from "@/events/Poster";
import { type Translator, useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { formatTime } from "@/time/format";
import { useNowMs } from "@/time/useNowMs";
import { ListRow } from "../list/ListRow";
import { getDuplicateEventRoute, getEventRoute } from "../routes";
import { formatSessionDate } from "../sessions/formatSessionDate";
import { StatusBadge } from "./StatusBadge";

type EventRow = Schemas["EditorEventRow"];

function formatSchedule(
  { firstStart, sessionCount }: EventRow,
  nowMs: number,
  { t, language }: Translator,
): string {
  if (!firstStart) return t("editorEvents.list.noSessions");
  const startMs = Date.parse(firstStart);
  const date = formatSessionDate(startMs, nowMs, language);
  if (sessionCount === 1) return `${date} · ${formatTime(startMs, language)}`;
  return `${date} · ${t("editorEvents.list.sessionCount", { sessionCount })}`;
}

export function EditorEventRow({ event }: { event: EventRow }): ReactElement {
  const translator = useI18n();
  const { t, language } = translator;
  const title = getLocalizedText(event.title, language);
  const schedule = formatSchedule(event, useNowMs(), translator);
  return (
    <ListRow
      label={[title, t(`editorEvents.status.${event.status}`), event.brandName, schedule].join(
        ", ",
      )}
      path={getEventRoute(event.id)}
      accessory={
        <IconButton
          variant="plain"
          icon="copy-outline"
          color={colors.textSecondary}
          label={t("editorEvents.list.duplicateNamed", { title })}
          onPress={() => router.navigate(getDuplicateEventRoute(event.id))}
        />
      }
    >
      <Poster imagePath={event.posterThumbnailUrl} eventType={event.type} width={72} />
      <View style={styles.summary}>
        <EventTypeLabel eventType={event.type} />
        <AppText variant="headline" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {schedule}
        </AppText>
        <View style={layout.row}>
          <StatusBadge status={event.status} />
          <AppText variant="caption" color={colors.textMuted} numberOfLines={1} style={layout.fill}>
            {event.brandName}
          </AppText>
        </View>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: spacing.xs } });
