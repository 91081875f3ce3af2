import { StyleSheet } from "react-native";
import { spacing } from "./tokens";

/** Flexbox styles that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  centeredText: { textAlign: "center" },
});
