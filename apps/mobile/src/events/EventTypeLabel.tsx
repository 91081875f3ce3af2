import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { eventTypeColors } from "@/theme/tokens";
import type { EventType } from "./event";
import { EVENT_TYPE_ICONS } from "./eventTypes";

export function EventTypeLabel({ eventType }: { eventType: EventType }): ReactElement {
  const { t } = useI18n();
  const color = eventTypeColors[eventType];
  return (
    <View style={styles.label}>
      <Icon name={EVENT_TYPE_ICONS[eventType]} size={12} color={color} />
      <AppText variant="overline" color={color} numberOfLines={1} style={layout.shrink}>
        {t(`events.types.${eventType}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ label: { ...layout.row, flexShrink: 1, gap: 5 } });
