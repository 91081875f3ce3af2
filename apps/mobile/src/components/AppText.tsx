import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { colors, typography } from "@/theme/tokens";

const MAX_TITLE_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

type Props = TextProps & { variant?: keyof typeof typography; color?: string };

export function AppText({
  variant = "body",
  color = colors.text,
  style,
  ...textProps
}: Props): ReactElement {
  const isTitle = variant === "largeTitle" || variant === "title";
  return (
    <Text
      role={isTitle ? "heading" : undefined}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : MAX_TEXT_SCALE}
      style={[typography[variant], { color }, style]}
      {...textProps}
    />
  );
}
