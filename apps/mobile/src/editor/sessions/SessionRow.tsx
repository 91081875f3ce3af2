import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { SpringPressable } from "@/components/SpringPressable";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";
import { formatIsoTime } from "@/time/format";
import { useNowMs } from "@/time/useNowMs";
import { formatSessionDate } from "./formatSessionDate";
import {
  endsOnNextDay,
  type FormSession,
  getSessionParts,
  type SessionParts,
  updateSession,
} from "./formSessions";
import { SessionPartPicker } from "./SessionPartPicker";

type Props = {
  session: FormSession;
  isShow: boolean;
  onChange: (session: FormSession) => void;
  onRemove: () => void;
};

/** A session whose date, start and end each open their own picker. */
export function SessionRow({ session, isShow, onChange, onRemove }: Props): ReactElement {
  const { t, language } = useI18n();
  const [editedPartName, setEditedPartName] = useState<keyof SessionParts | null>(null);
  const parts = getSessionParts(session);
  const texts = {
    date: formatSessionDate(session.startMs, useNowMs(), language),
    startTime: formatIsoTime(parts.startTime, language),
    endTime: formatIsoTime(parts.endTime, language),
  };
  const nextDayNote = endsOnNextDay(session) ? t("editorEvents.sessions.nextDay") : undefined;

  function renderPart(partName: keyof SessionParts, note?: string): ReactElement {
    const isDate = partName === "date";
    const labels = [t(`editorEvents.sessions.${partName}`), texts[partName], note];
    return (
      <SpringPressable
        aria-label={labels.filter(Boolean).join(", ")}
        onPress={() => setEditedPartName(partName)}
        style={[styles.part, isDate ? styles.date : styles.time]}
      >
        <AppText
          variant={isDate ? "body" : "bodyStrong"}
          color={isDate ? colors.textSecondary : colors.text}
        >
          {texts[partName]}
        </AppText>
      </SpringPressable>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.parts}>
        {renderPart("date")}
        <View style={layout.shrink}>
          <View style={styles.times}>
            {renderPart("startTime")}
            <AppText aria-hidden>–</AppText>
            {renderPart("endTime", nextDayNote)}
          </View>
          {!!nextDayNote && (
            <View aria-hidden style={styles.note}>
              <AppText variant="caption" color={colors.warning}>
                {nextDayNote}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <IconButton
        variant="plain"
        icon="close"
        color={colors.textMuted}
        label={t("editorEvents.sessions.remove", texts)}
        onPress={onRemove}
      />
      {editedPartName && (
        <SessionPartPicker
          parts={parts}
          partName={editedPartName}
          onConfirm={(value) => {
            setEditedPartName(null);
            onChange(updateSession(session, editedPartName, value, isShow));
          }}
          onCancel={() => setEditedPartName(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md, paddingVertical: 2 },
  parts: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  times: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  part: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  note: {
    alignItems: "flex-end",
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
    pointerEvents: "none",
  },
  date: { flexGrow: 1 },
  time: { alignItems: "center" },
});
