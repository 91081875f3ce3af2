import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import { spacing } from "@/theme/tokens";
import { NoticeCard } from "./NoticeCard";
import { type Notice, useNotices } from "./noticeStore";

function AllNoticesButton({ notices }: { notices: Notice[] }): ReactElement {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = t("notices.summary", { count: notices.length });
  return (
    <>
      <Button
        variant="link"
        label={t("notices.viewAll", { count: notices.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet label={summary} onClose={() => setIsSheetOpen(false)}>
          <AppText variant="title">{summary}</AppText>
          {notices.map((notice) => (
            <NoticeCard key={notice.event.id} notice={notice} />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** The first undismissed notice, with a way to see the others. */
export function ChangeNotices(): ReactElement | null {
  const notices = useNotices();
  const [firstNotice] = notices;
  if (!firstNotice) return null;
  return (
    <View style={styles.container}>
      <NoticeCard notice={firstNotice} />
      {notices.length > 1 && <AllNoticesButton notices={notices} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
