import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactElement, use, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { layout } from "@/theme/layout";
import { colors, fontFamilies, radius, spacing, typography } from "@/theme/tokens";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { IsInSheetContext } from "./Sheet";

type Props = Omit<TextInputProps, "style"> & {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
};

export function TextField({ label, error, hint, icon, ...inputProps }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      <AppText variant="caption" color={colors.textMuted} aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {icon && <Icon name={icon} size={18} color={colors.textMuted} />}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </View>
      <FieldError message={error} />
      {!!hint && !error && (
        <AppText variant="caption" color={colors.textMuted}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    ...layout.row,
    paddingHorizontal: 14,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.textSecondary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: 112, textAlignVertical: "top" },
});
