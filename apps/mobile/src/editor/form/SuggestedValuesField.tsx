import { type ReactElement, useState } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip, ChipGroup } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { toggleItem } from "@/components/toggleItem";
import type { SuggestedValues } from "@/i18n/suggestedValues";
import { useI18n } from "@/i18n/useI18n";
import type { FieldProps } from "./FormField";

const MAX_VALUE_LENGTH = 60;

type SheetProps = { title: string; onAdd: (text: string) => void; onClose: () => void };

function CustomValueSheet({ title, onAdd, onClose }: SheetProps): ReactElement {
  const { t } = useI18n();
  const [text, setText] = useState("");
  const isBlank = text.trim() === "";
  return (
    <Sheet label={title} onClose={onClose}>
      <AppText variant="title">{title}</AppText>
      <TextField
        label={t("editor.customValue.label")}
        hint={t("editor.customValue.hint")}
        value={text}
        maxLength={MAX_VALUE_LENGTH}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={isBlank ? undefined : () => onAdd(text)}
      />
      <Button
        variant="primary"
        label={t("editor.customValue.add")}
        disabled={isBlank}
        onPress={() => onAdd(text)}
      />
    </Sheet>
  );
}

type Props = FieldProps<string[]> & { suggestions: SuggestedValues };

/** Chips for the suggested values and for any other that the editor types. A new value is last. */
export function SuggestedValuesField({
  label,
  value,
  error,
  onChange,
  suggestions,
}: Props): ReactElement {
  const { t, language } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedValues = value.map(suggestions.parseValue);

  function addValue(text: string): void {
    setIsSheetOpen(false);
    onChange([...new Set([...selectedValues, suggestions.parseValue(text)])]);
  }

  return (
    <Section title={label}>
      <ChipGroup>
        {[...new Set([...suggestions.keys, ...selectedValues])].map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={suggestions.formatValue(option, language)}
            isSelected={selectedValues.includes(option)}
            onPress={() => onChange(toggleItem(selectedValues, option))}
          />
        ))}
        <Chip
          icon="add"
          label={t("editor.customValue.open")}
          aria-label={`${label}, ${t("editor.customValue.open")}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      <FieldError message={error} />
      {isSheetOpen && (
        <CustomValueSheet title={label} onAdd={addValue} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
