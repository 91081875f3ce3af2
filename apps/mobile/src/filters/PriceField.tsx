import type { ReactElement } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import { Section } from "@/components/Section";
import { TextField } from "@/components/TextField";
import { useI18n } from "@/i18n/useI18n";
import type { PriceInput } from "./filterForm";

const PRICE_MODES = ["any", "free", "maximum"] as const;

type Props = {
  value: PriceInput;
  error: string | undefined;
  onChange: (value: PriceInput) => void;
};

export function PriceField({ value, error, onChange }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <Section title={t("filters.price")}>
      <ChipGroup>
        {PRICE_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={t(`filters.priceModes.${mode}`)}
            isSelected={value.mode === mode}
            onPress={() => onChange({ ...value, mode })}
          />
        ))}
      </ChipGroup>
      {value.mode === "maximum" && (
        <TextField
          label={t("filters.maxPrice")}
          icon="logo-euro"
          inputMode="decimal"
          value={value.text}
          error={error}
          onChangeText={(text) => onChange({ ...value, text })}
        />
      )}
    </Section>
  );
}
