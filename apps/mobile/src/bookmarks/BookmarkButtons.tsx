import type { ReactElement } from "react";
import { useIsOffline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { type FashionEvent, getLocalizedText } from "@/events/event";
import { useI18n } from "@/i18n/useI18n";
import { colors } from "@/theme/tokens";
import { createBookmark, deleteBookmark } from "./bookmarkActions";
import { useIsBookmarked } from "./queries";

/** The control on a row. Offline it is dimmed, and a press explains why saving is unavailable. */
export function BookmarkIconButton({ event }: { event: FashionEvent }): ReactElement {
  const { t, language } = useI18n();
  const isBookmarked = useIsBookmarked(event.id);
  const inactiveColor = useIsOffline() ? colors.borderStrong : colors.textMuted;
  const title = getLocalizedText(event.title, language);
  return (
    <IconButton
      variant="plain"
      icon={isBookmarked ? "bookmark" : "bookmark-outline"}
      color={isBookmarked ? colors.accent : inactiveColor}
      label={t(isBookmarked ? "bookmarks.removeEvent" : "bookmarks.saveEvent", { title })}
      onPress={() => (isBookmarked ? deleteBookmark(event) : createBookmark(event))}
    />
  );
}

export function BookmarkButton({ event }: { event: FashionEvent }): ReactElement {
  const { t } = useI18n();
  const isBookmarked = useIsBookmarked(event.id);
  const isOffline = useIsOffline();
  if (isBookmarked) {
    return (
      <Button icon="bookmark" label={t("bookmarks.saved")} onPress={() => deleteBookmark(event)} />
    );
  }
  return (
    <Button
      variant="primary"
      icon="bookmark-outline"
      label={t("bookmarks.save")}
      disabled={isOffline || event.status === "cancelled"}
      onPress={() => createBookmark(event)}
    />
  );
}
