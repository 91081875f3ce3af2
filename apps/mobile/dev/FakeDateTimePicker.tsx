import { type CSSProperties, type ReactElement, useState } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import type { DateTimePickerProps } from "@/services/services";
import { colors, fontFamilies, radius, spacing } from "@/theme/tokens";

const INPUT_STYLE: CSSProperties = {
  padding: spacing.lg,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.sm,
  background: colors.card,
  color: colors.text,
  colorScheme: "dark",
  font: `22px ${fontFamilies.semibold}`,
};

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate = "", onConfirm, onCancel } = props;
  const { t } = useI18n();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet label={title} onClose={onCancel}>
      <AppText variant="title">{title}</AppText>
      <input
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={mode === "date" ? "2099-12-31" : undefined}
        onChange={({ target }) => setValue(target.validity.valid ? target.value : "")}
        style={INPUT_STYLE}
      />
      <Button
        variant="primary"
        label={t("common.done")}
        disabled={value === ""}
        onPress={() => onConfirm(value)}
      />
    </Sheet>
  );
}
