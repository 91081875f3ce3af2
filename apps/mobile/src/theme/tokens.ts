import type { TextStyle } from "react-native";

export const colors = {
  background: "#0D0C0E",
  sheet: "#141216",
  card: "#1A181D",
  button: "#221F26",
  border: "#2A272E",
  borderStrong: "#46414C",
  glass: "#1A181DEB",
  text: "#F6F2EC",
  textSecondary: "#CBC4C8",
  textMuted: "#9A939C",
  textOnLight: "#141216",
  textMutedOnLight: "#5C555E",
  accent: "#FF5C93",
  accentEnd: "#FF8F66",
  textOnAccent: "#22040F",
  walking: "#4D9DFF",
  ongoing: "#4ADE80",
  warning: "#FFB454",
  warningSurface: "#2E2317",
  danger: "#FF7A70",
} as const;

export const eventTypeColors = {
  show: "#F6F2EC",
  presentation: "#7CC4FF",
  popup: "#FFD24A",
  showroom: "#5EE0C8",
  sample_sale: "#FF9552",
  watch_party: "#C4E86B",
  launch_party: "#FFA3CB",
} as const;

export const avatarColors = ["#1F3BB3", "#14452F", "#7A1230", "#5B2A86", "#7A3E0E", "#0F4C5C"];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, md: 16, lg: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const floatingShadow = "0 6px 20px rgba(0, 0, 0, 0.45)";

export const fontFamilies = {
  title: "Syne_700Bold",
  regular: "IBMPlexSans_400Regular",
  semibold: "IBMPlexSans_600SemiBold",
} as const;

const titleFont: TextStyle = { fontFamily: fontFamilies.title, fontVariant: ["lining-nums"] };

export const typography = {
  largeTitle: { ...titleFont, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { ...titleFont, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  headline: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}
