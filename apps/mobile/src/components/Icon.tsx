import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { colors } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** A decorative icon. The control that contains it provides the accessibility label. */
export function Icon({ name, size = 20, color = colors.text }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
