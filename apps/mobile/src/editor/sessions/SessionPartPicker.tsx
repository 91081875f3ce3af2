import type { ReactElement } from "react";
import { useI18n } from "@/i18n/useI18n";
import { type DateTimePickerProps, useServices } from "@/services/services";
import type { SessionParts } from "./formSessions";

type Props = Pick<DateTimePickerProps, "onConfirm" | "onCancel"> & {
  parts: SessionParts;
  partName: keyof SessionParts;
};

export function SessionPartPicker({ parts, partName, ...callbacks }: Props): ReactElement {
  const { t } = useI18n();
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      // A picker opens when it mounts, so each part needs its own instance.
      key={partName}
      mode={partName === "date" ? "date" : "time"}
      title={t(`editorEvents.sessions.${partName}`)}
      value={parts[partName]}
      {...callbacks}
    />
  );
}
