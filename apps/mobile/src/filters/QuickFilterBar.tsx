import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useUserId } from "@/auth/session";
import { openSignIn } from "@/auth/signInFlow";
import { Chip } from "@/components/Chip";
import { ENTRIES } from "@/events/event";
import { useI18n } from "@/i18n/useI18n";
import { colors, spacing } from "@/theme/tokens";
import { getParisDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { useFilterStore } from "./filterStore";
import { ANY_DATE, isSameDateRange } from "./filters";

const ENTRIES_WITHOUT_INVITATION = ENTRIES.filter((entry) => entry !== "invitation");

export function QuickFilterBar(): ReactElement {
  const { t } = useI18n();
  const isSignedIn = useUserId() !== undefined;
  const { isOngoingOnly, isBookmarkedOnly, dateRange, maxPriceEur, entries } = useFilterStore();
  const setFilters = useFilterStore.setState;
  const today = getParisDate(useNowMs());
  const todayRange = { startDate: today, endDate: today };
  const isToday = isSameDateRange(dateRange, todayRange);
  const isFree = maxPriceEur === 0;
  const excludesInvitation =
    entries.length === ENTRIES_WITHOUT_INVITATION.length && !entries.includes("invitation");

  function toggleBookmarkedOnly(): void {
    if (isSignedIn || isBookmarkedOnly) setFilters({ isBookmarkedOnly: !isBookmarkedOnly });
    else openSignIn();
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        label={t("events.ongoing")}
        icon="ellipse"
        iconColor={colors.ongoing}
        iconSize={9}
        isSelected={isOngoingOnly}
        onPress={() => setFilters({ isOngoingOnly: !isOngoingOnly })}
      />
      <Chip
        role="checkbox"
        label={t("common.today")}
        isSelected={isToday}
        onPress={() => setFilters({ dateRange: isToday ? ANY_DATE : todayRange })}
      />
      <Chip
        role="checkbox"
        label={t("events.free")}
        isSelected={isFree}
        onPress={() => setFilters({ maxPriceEur: isFree ? null : 0 })}
      />
      <Chip
        role="checkbox"
        label={t("filters.noInvitation")}
        isSelected={excludesInvitation}
        onPress={() =>
          setFilters({ entries: excludesInvitation ? [] : ENTRIES_WITHOUT_INVITATION })
        }
      />
      <Chip
        role="checkbox"
        label={t("filters.saved")}
        isSelected={isBookmarkedOnly}
        onPress={toggleBookmarkedOnly}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
