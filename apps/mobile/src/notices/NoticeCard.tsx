import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { type EventSession, getLocalizedText } from "@/events/event";
import { formatAddress, formatSession } from "@/events/formatEvent";
import { computeDistanceMeters } from "@/geo/position";
import { type Translator, useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, radius, spacing } from "@/theme/tokens";
import { useNowMs } from "@/time/useNowMs";
import type { EventChange } from "./eventChanges";
import { dismissNotice, type Notice } from "./noticeStore";

const MAX_LISTED_SESSIONS = 2;

function formatSessions(sessions: EventSession[], nowMs: number, translator: Translator): string {
  const lines = sessions
    .slice(0, MAX_LISTED_SESSIONS)
    .map((session) => formatSession(session, nowMs, translator));
  const count = sessions.length - lines.length;
  if (count > 0) lines.push(translator.t("notices.moreSessions", { count }));
  return lines.join(" · ");
}

function describeChange(
  change: EventChange,
  nowMs: number,
  translator: Translator,
): { oldValue: string; newValue: string } {
  const { t } = translator;
  switch (change.type) {
    case "cancelled":
      return {
        oldValue: formatSessions(change.sessions, nowMs, translator),
        newValue: t("events.cancelled"),
      };
    case "moved": {
      const oldValue = formatAddress(change.previous);
      const address = formatAddress(change.current);
      const meters = Math.round(computeDistanceMeters(change.previous, change.current));
      return address === oldValue
        ? { oldValue: "", newValue: t("notices.pinMoved", { meters }) }
        : { oldValue, newValue: t("notices.newAddress", { address }) };
    }
    case "rescheduled": {
      const hours = formatSessions(change.addedSessions, nowMs, translator);
      return {
        oldValue: formatSessions(change.removedSessions, nowMs, translator),
        newValue: hours ? t("notices.newHours", { hours }) : t("notices.hoursRemoved"),
      };
    }
  }
}

function ChangeDescription({ change }: { change: EventChange }): ReactElement {
  const translator = useI18n();
  const { oldValue, newValue } = describeChange(change, useNowMs(), translator);
  return (
    <View>
      <AppText variant="captionStrong" color={colors.warning}>
        {newValue}
      </AppText>
      {oldValue !== "" && (
        <AppText variant="caption" color={colors.textSecondary}>
          {translator.t("notices.previously", { value: oldValue })}
        </AppText>
      )}
    </View>
  );
}

export function NoticeCard({ notice: { event, changes } }: { notice: Notice }): ReactElement {
  const { t, language } = useI18n();
  const title = getLocalizedText(event.title, language);
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <View style={layout.row}>
          <Icon name="notifications" size={15} color={colors.warning} />
          <AppText variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
            {title}
          </AppText>
        </View>
        {changes.map((change) => (
          <ChangeDescription key={change.type} change={change} />
        ))}
      </View>
      <IconButton
        variant="plain"
        icon="close"
        color={colors.textSecondary}
        label={t("notices.dismiss", { title })}
        onPress={() => dismissNotice(event.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "flex-start",
    borderRadius: radius.md,
    backgroundColor: colors.warningSurface,
  },
  content: { flex: 1, gap: 2, paddingLeft: 14, paddingVertical: spacing.md },
});
