import type { ReactElement } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { Section } from "@/components/Section";
import type { Option } from "@/filters/MultiSelectField";
import type { FieldProps } from "./FormField";

type Props<Value> = FieldProps<Value> & { options: Option<NoInfer<Value>>[] };

export function ChoiceField<Value>({
  label,
  value,
  error,
  onChange,
  options,
}: Props<Value>): ReactElement {
  return (
    <Section title={label}>
      <ChipGroup>
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={String(optionValue)}
            role="radio"
            {...chipProps}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </Section>
  );
}
