import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsOffline } from "@/api/connectivity";
import { useUserId } from "@/auth/session";
import { openSignIn } from "@/auth/signInFlow";
import { useBookmarkedEvents } from "@/bookmarks/queries";
import { Button } from "@/components/Button";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { useI18n } from "@/i18n/useI18n";
import { radius, spacing } from "@/theme/tokens";
import { MemberCalendar } from "./MemberCalendar";

function CalendarSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock height={58} borderRadius={radius.md} />
      <SkeletonBlock width="86%" height={110} />
      <SkeletonBlock width="86%" height={56} />
      <SkeletonBlock width="86%" height={84} />
    </SkeletonGroup>
  );
}

function EmptyCalendar({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const visitorMessage = isOffline ? t("auth.offline") : t("calendar.visitorMessage");
  return (
    <StatusView
      icon="calendar-outline"
      title={t("calendar.empty")}
      message={isSignedIn ? t("calendar.emptyMessage") : visitorMessage}
    >
      {!isSignedIn && (
        <Button
          variant="primary"
          label={t("auth.signIn")}
          disabled={isOffline}
          onPress={openSignIn}
        />
      )}
      <Button
        variant={isSignedIn ? "primary" : "link"}
        label={t("calendar.browse")}
        onPress={() => router.navigate("/")}
      />
    </StatusView>
  );
}

export function CalendarScreen(): ReactElement {
  const { t } = useI18n();
  const isSignedIn = useUserId() !== undefined;
  const { events, ...query } = useBookmarkedEvents();
  if (events?.length) return <MemberCalendar />;
  return (
    <Screen>
      <TabHeader title={t("shell.tabs.calendar")} accessory={<OfflineBanner />} />
      {isSignedIn && !events ? (
        <QueryFallback query={query} skeleton={<CalendarSkeleton />} />
      ) : (
        <EmptyCalendar isSignedIn={isSignedIn} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: "flex-end", gap: spacing.xl, paddingHorizontal: spacing.lg },
});
