import { memo, type ReactElement } from "react";
import { BookmarkIconButton } from "@/bookmarks/BookmarkButtons";
import { EventRow } from "@/events/EventRow";
import type { EventSession, FashionEvent } from "@/events/event";

type Props = { event: FashionEvent; session: EventSession };

export const ListingRow = memo(function ListingRow({ event, session }: Props): ReactElement {
  return (
    <EventRow event={event} session={session} accessory={<BookmarkIconButton event={event} />} />
  );
});
