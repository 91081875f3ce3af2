import type { ReactElement } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import type { IconName } from "@/components/Icon";
import { Section } from "@/components/Section";
import { toggleItem } from "@/components/toggleItem";

export type Option<Value> = { value: Value; label: string; icon?: IconName; iconColor?: string };

type Props<Value> = {
  title: string;
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
};

export function MultiSelectField<Value extends string>({
  title,
  options,
  values,
  onChange,
}: Props<Value>): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <Section title={title}>
      <ChipGroup>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            role="checkbox"
            {...chipProps}
            isSelected={values.includes(value)}
            onPress={() => onChange(toggleItem(values, value))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
