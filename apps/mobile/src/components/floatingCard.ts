import type { ViewStyle } from "react-native";
import { colors, floatingShadow, radius } from "@/theme/tokens";

/** The surface of a card that floats over the map. */
export const FLOATING_CARD_STYLE = {
  borderRadius: radius.lg,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.card,
  boxShadow: floatingShadow,
} satisfies ViewStyle;
