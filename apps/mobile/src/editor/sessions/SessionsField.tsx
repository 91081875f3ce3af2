import { type ReactElement, useState } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { FieldError } from "@/components/FieldError";
import { LabeledRow } from "@/components/LabeledRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import { useServices } from "@/services/services";
import { addCalendarDays, getParisDate, type IsoDate } from "@/time/parisTime";
import type { FieldProps } from "../form/FormField";
import {
  type FormSession,
  getSessionKey,
  MAX_SESSION_COUNT,
  normalizeSessions,
  repeatSessions,
} from "./formSessions";
import { NewSessionPicker } from "./NewSessionPicker";
import { SessionRow } from "./SessionRow";

const MAX_UNCOLLAPSED_ROW_COUNT = 8;
/** The number of rows that a collapsed list shows at each end. */
const EDGE_ROW_COUNT = 3;

type Props = FieldProps<FormSession[]> & { isShow: boolean };

export function SessionsField({ value: sessions, error, onChange, isShow }: Props): ReactElement {
  const { t } = useI18n();
  const { DateTimePicker } = useServices();
  const [openDialog, setOpenDialog] = useState<"add" | "repeat" | "clear" | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && sessions.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const lastSession = sessions.at(-1);
  const lastDate = lastSession && getParisDate(lastSession.startMs);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  function setSessions(newSessions: FormSession[]): void {
    closeDialog();
    onChange(normalizeSessions(newSessions));
  }

  function repeatDay(sourceDate: IsoDate, endDate: IsoDate): void {
    const newSessions = repeatSessions(sessions, sourceDate, endDate);
    if (!newSessions) {
      const message = t("editorEvents.sessions.tooMany", { maxCount: MAX_SESSION_COUNT });
      showToast({ severity: "error", message });
    }
    setSessions(newSessions ?? sessions);
  }

  function renderRow(session: FormSession): ReactElement {
    const getOtherSessions = (): FormSession[] => sessions.filter((other) => other !== session);
    return (
      <SessionRow
        key={getSessionKey(session)}
        session={session}
        isShow={isShow}
        onChange={(newSession) => setSessions([...getOtherSessions(), newSession])}
        onRemove={() => setSessions(getOtherSessions())}
      />
    );
  }

  return (
    <Section title={`${t("editorEvents.sessions.title")} · ${t("common.parisTime")}`}>
      {sessions.length > 0 && (
        <RowGroup>
          {(isCollapsed ? sessions.slice(0, EDGE_ROW_COUNT) : sessions).map(renderRow)}
          {isCollapsed && (
            <LabeledRow
              icon="chevron-down"
              label={t("editorEvents.sessions.expand", {
                hiddenCount: sessions.length - 2 * EDGE_ROW_COUNT,
              })}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {isCollapsed && sessions.slice(-EDGE_ROW_COUNT).map(renderRow)}
        </RowGroup>
      )}
      <ChipGroup>
        <Chip
          icon="add"
          label={t("editorEvents.sessions.add")}
          onPress={() => setOpenDialog("add")}
        />
        {sessions.length > 0 && (
          <Chip
            icon="repeat"
            label={t("editorEvents.sessions.repeat")}
            onPress={() => setOpenDialog("repeat")}
          />
        )}
        {sessions.length > EDGE_ROW_COUNT && (
          <Chip
            icon="trash-outline"
            label={t("editorEvents.sessions.clear")}
            onPress={() => setOpenDialog("clear")}
          />
        )}
      </ChipGroup>
      <FieldError message={error} />
      {openDialog === "add" && (
        <NewSessionPicker
          previousSession={lastSession}
          isShow={isShow}
          onConfirm={(session) => setSessions([...sessions, session])}
          onCancel={closeDialog}
        />
      )}
      {openDialog === "repeat" && !!lastDate && (
        <DateTimePicker
          mode="date"
          title={t("editorEvents.sessions.repeatTitle")}
          value={addCalendarDays(lastDate, 1)}
          minimumDate={addCalendarDays(lastDate, 1)}
          onConfirm={(endDate) => repeatDay(lastDate, endDate)}
          onCancel={closeDialog}
        />
      )}
      {openDialog === "clear" && (
        <ConfirmSheet
          title={t("editorEvents.sessions.clearTitle")}
          message={t("editorEvents.sessions.clearMessage", { sessionCount: sessions.length })}
          confirmLabel={t("editorEvents.sessions.clear")}
          onConfirm={() => setSessions([])}
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}
