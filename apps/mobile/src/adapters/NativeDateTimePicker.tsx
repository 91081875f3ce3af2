import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import type { DateTimePickerProps } from "@/services/services";
import { colors } from "@/theme/tokens";

type Mode = DateTimePickerProps["mode"];

// The pickers work in the device's zone. No zone changes its clocks at noon or on this date.
const TIME_PICKER_DATE = "2020-01-15";
const IOS_LOCALES = { en: "en-GB", fr: "fr-FR" };

function parseValue(mode: Mode, value: string): Date {
  return parseISO(mode === "date" ? `${value}T12:00` : `${TIME_PICKER_DATE}T${value}`);
}

function formatValue(mode: Mode, date: Date): string {
  return format(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm");
}

function AndroidPicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, onConfirm, onCancel } = props;
  const { t, language } = useI18n();
  const [date, setDate] = useState(() => parseValue(mode, value));
  return (
    <Sheet label={title} isContentDraggable={false} onClose={onCancel}>
      <AppText variant="title">{title}</AppText>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={date}
        minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
        locale={IOS_LOCALES[language]}
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={{ alignSelf: "center" }}
      />
      <Button
        variant="primary"
        label={t("common.done")}
        onPress={() => onConfirm(formatValue(mode, date))}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;
