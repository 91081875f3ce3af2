import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ParisTimeNote } from "@/components/ParisTimeNote";
import { type FashionEvent, findRelevantSession } from "@/events/event";
import { formatSession } from "@/events/formatEvent";
import { useI18n } from "@/i18n/useI18n";
import { ExportEventButton } from "@/ics/ExportButtons";
import { colors } from "@/theme/tokens";
import { useNowMs } from "@/time/useNowMs";
import { DetailRow } from "./DetailRow";

const COLLAPSED_SESSION_COUNT = 4;

/** The current or next session, then later ones, then those that have ended. */
export function SessionsRow({ event }: { event: FashionEvent }): ReactElement | null {
  const { sessions } = event;
  const translator = useI18n();
  const { t } = translator;
  const nowMs = useNowMs();
  const [isExpanded, setIsExpanded] = useState(false);
  const mainSession = findRelevantSession(sessions, nowMs);
  if (!mainSession) return null;
  const mainIndex = sessions.indexOf(mainSession);
  const otherSessions = [...sessions.slice(mainIndex + 1), ...sessions.slice(0, mainIndex)];
  const listedSessions = isExpanded
    ? otherSessions
    : otherSessions.slice(0, COLLAPSED_SESSION_COUNT);

  return (
    <DetailRow icon="time-outline" title={formatSession(mainSession, nowMs, translator)}>
      {listedSessions.map((session) => (
        <AppText key={session.id} variant="caption" color={colors.textMuted}>
          {formatSession(session, nowMs, translator)}
          {session.endMs <= nowMs && ` · ${t("events.ended")}`}
        </AppText>
      ))}
      <ParisTimeNote timeMs={mainSession.startMs} />
      {listedSessions.length < otherSessions.length && (
        <Button
          variant="link"
          label={t("detail.showAllSessions", { count: sessions.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
      <ExportEventButton event={event} />
    </DetailRow>
  );
}

const styles = StyleSheet.create({ expandButton: { alignSelf: "flex-start" } });
