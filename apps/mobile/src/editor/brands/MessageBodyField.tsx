import { type ReactElement, useRef } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import { TextField } from "@/components/TextField";
import { useI18n } from "@/i18n/useI18n";
import type { FieldProps } from "../form/FormField";

const FIRST_NAME_PLACEHOLDER = "{firstName}";

/** The text of a brand's message, with a button that inserts the placeholder at the cursor. */
export function MessageBodyField({ onChange, ...field }: FieldProps<string>): ReactElement {
  const { t } = useI18n();
  const cursorIndexRef = useRef<number>(null);

  function insertPlaceholder(): void {
    const index = cursorIndexRef.current ?? field.value.length;
    onChange(field.value.slice(0, index) + FIRST_NAME_PLACEHOLDER + field.value.slice(index));
  }

  return (
    <>
      <TextField
        {...field}
        multiline
        hint={t("editorBrands.placeholderHint", { placeholder: FIRST_NAME_PLACEHOLDER })}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
      />
      <ChipGroup>
        <Chip
          icon="person-outline"
          label={t("editorBrands.insertPlaceholder")}
          onPress={insertPlaceholder}
        />
      </ChipGroup>
    </>
  );
}
