import type { ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useI18n } from "@/i18n/useI18n";
import { colors, fontFamilies, MIN_TOUCH_SIZE, spacing, typography } from "@/theme/tokens";
import { GlassSurface } from "./GlassSurface";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const MAX_SEARCH_LENGTH = 200;

type Props = {
  /** The accessibility label. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, placeholder, value, onChangeText }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <GlassSurface style={styles.field}>
      <Icon name="search-outline" size={18} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color={colors.textMuted}
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  field: { height: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    paddingLeft: spacing.sm,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
});
