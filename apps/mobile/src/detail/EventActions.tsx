import type { ReactElement } from "react";
import { useIsOffline } from "@/api/connectivity";
import { BookmarkButton } from "@/bookmarks/BookmarkButtons";
import { ActionBar } from "@/components/ActionBar";
import { ButtonRow } from "@/components/ButtonRow";
import { InlineAlert } from "@/components/InlineAlert";
import { DirectionsButton } from "@/directions/DirectionsButton";
import type { FashionEvent } from "@/events/event";
import { useI18n } from "@/i18n/useI18n";
import { OptInButton } from "@/optins/OptInButton";

export function EventActions({ event }: { event: FashionEvent }): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  return (
    <ActionBar>
      {isOffline && <InlineAlert severity="offline" message={t("detail.offline")} />}
      <ButtonRow>
        {event.brand.active && <OptInButton brand={event.brand} eventId={event.id} />}
        <DirectionsButton event={event} />
      </ButtonRow>
      <BookmarkButton event={event} />
    </ActionBar>
  );
}
