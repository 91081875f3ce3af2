import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FLOATING_CARD_STYLE } from "@/components/floatingCard";
import { ParisTimeNote } from "@/components/ParisTimeNote";
import { SHEET_APPEARANCE } from "@/components/sheetAppearance";
import { useBackHandler } from "@/components/useBackHandler";
import type { Listing } from "@/filters/rankEvents";
import { useI18n } from "@/i18n/useI18n";
import { colors, spacing } from "@/theme/tokens";
import { useNowMs } from "@/time/useNowMs";
import { ListingRow } from "./ListingRow";

const MAX_HEIGHT_RATIO = 0.42;

type Props = { listings: Listing[]; onHeightChange: (height: number) => void; onClose: () => void };

/** The events of the selected pin. A swipe down or Android's back button closes it. */
export function PinCard({ listings, onHeightChange, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  useBackHandler(onClose, useIsFocused());
  return (
    <BottomSheet
      {...SHEET_APPEARANCE}
      detached
      enablePanDownToClose
      bottomInset={spacing.md}
      maxDynamicContentSize={maxHeight}
      backgroundComponent={null}
      handleComponent={null}
      onClose={onClose}
    >
      <View style={styles.card}>
        <BottomSheetScrollView>
          <View
            style={styles.content}
            onLayout={({ nativeEvent }) =>
              onHeightChange(Math.min(maxHeight, nativeEvent.layout.height))
            }
          >
            <View style={styles.caption}>
              {listings.length > 1 && (
                <AppText variant="overline" color={colors.textMuted} style={styles.count}>
                  {t("discover.eventsHere", { count: listings.length })}
                </AppText>
              )}
              <ParisTimeNote timeMs={nowMs} />
            </View>
            {listings.map(({ event, session }) => (
              <ListingRow key={event.id} event={event} session={session} />
            ))}
          </View>
        </BottomSheetScrollView>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING_CARD_STYLE, flex: 1, overflow: "hidden", marginHorizontal: spacing.md },
  content: { paddingTop: 6, paddingBottom: spacing.sm },
  caption: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
  },
  count: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
