import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/toast";
import type { FashionEvent } from "@/events/event";
import { getEventShareUrl } from "@/events/navigation";
import { useI18n } from "@/i18n/useI18n";
import { useServices } from "@/services/services";
import { colors } from "@/theme/tokens";
import type { IsoDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { buildCalendarFile, type ExportedSession } from "./buildCalendarFile";

function useCalendarExport(
  name: string,
  sessions: ExportedSession[],
): UseMutationResult<void, Error, void> {
  const { t, language } = useI18n();
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: () =>
      shareSheet.shareCalendarFile({
        fileName: `epingle-${name}.ics`,
        content: buildCalendarFile(sessions, {
          language,
          nowMs: Date.now(),
          getEventUrl: getEventShareUrl,
        }),
      }),
    onError: () => showToast({ severity: "error", message: t("calendar.exportFailed") }),
  });
}

type DayProps = { date: IsoDate; entries: ExportedSession[] };

export function ExportDayButton({ date, entries }: DayProps): ReactElement {
  const { t } = useI18n();
  const { mutate, isPending } = useCalendarExport(date, entries);
  return (
    <IconButton
      icon="share-outline"
      label={t("calendar.exportDay")}
      disabled={isPending}
      onPress={mutate}
    />
  );
}

/** Exports the sessions that have not ended. A cancelled or ended event has no button. */
export function ExportEventButton({ event }: { event: FashionEvent }): ReactElement | null {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const sessions = event.sessions
    .filter(({ endMs }) => endMs > nowMs)
    .map(({ id, startMs, endMs }) => ({ event, sessionId: id, startMs, endMs }));
  const { mutate, isPending } = useCalendarExport(event.id.slice(0, 8), sessions);
  if (sessions.length === 0 || event.status === "cancelled") return null;
  return (
    <ChipGroup>
      <Chip
        icon="calendar-outline"
        iconColor={colors.accent}
        label={t("calendar.exportEvent")}
        disabled={isPending}
        onPress={mutate}
      />
    </ChipGroup>
  );
}
