import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { useI18n } from "@/i18n/useI18n";
import { useNotices } from "@/notices/noticeStore";
import { colors, fontFamilies, spacing } from "@/theme/tokens";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "index", icon: "map" },
  { name: "calendar", icon: "calendar" },
  { name: "profile", icon: "person" },
] as const;

export function TabLayout(): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const noticeCount = useNotices().length;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {TABS.map(({ name, icon }) => {
        const title = t(`shell.tabs.${name}`);
        const count = name === "calendar" ? noticeCount : 0;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel:
                count > 0 ? `${title}, ${t("notices.summary", { count })}` : title,
              tabBarBadge: count > 0 ? count : undefined,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={23}
                  color={focused ? colors.text : colors.textMuted}
                />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  label: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14, fontWeight: "normal" },
  badge: {
    backgroundColor: colors.warning,
    color: colors.textOnLight,
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
  },
});
