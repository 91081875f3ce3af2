import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { GlassSurface } from "./GlassSurface";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

type Props = {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: "glass" | "plain";
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "glass",
  color,
  disabled,
  style,
}: Props): ReactElement {
  const Surface = variant === "glass" ? GlassSurface : View;
  return (
    <SpringPressable aria-label={label} disabled={disabled} onPress={() => onPress()} style={style}>
      <Surface style={styles.surface}>
        <Icon name={icon} color={color} />
      </Surface>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  surface: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
