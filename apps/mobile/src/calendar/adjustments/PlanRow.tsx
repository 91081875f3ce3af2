import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { type FashionEvent, getLocalizedText } from "@/events/event";
import { Poster } from "@/events/Poster";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";

type Props = { event: FashionEvent; detail: string; children: ReactNode };

/** An event of the plan. Its controls move below the text when both do not fit. */
export function PlanRow({ event, detail, children }: Props): ReactElement {
  const { language } = useI18n();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Poster imagePath={event.posterThumbnailUrl} eventType={event.type} width={32} />
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {getLocalizedText(event.title, language)}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, flexWrap: "wrap", rowGap: 6, paddingVertical: 10 },
  summary: { ...layout.row, flexGrow: 1, flexBasis: "60%", gap: spacing.md },
});
