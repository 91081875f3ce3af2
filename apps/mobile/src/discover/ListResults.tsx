import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { QueryFallback } from "@/components/QueryFallback";
import { StatusView } from "@/components/StatusView";
import { EventListSkeleton } from "@/events/EventRow";
import { useCatalog } from "@/events/queries";
import { clearFilters, useHasActiveFilters } from "@/filters/filterStore";
import type { Listing } from "@/filters/rankEvents";
import { useI18n } from "@/i18n/useI18n";
import { EventList } from "./EventList";

export function ListResults({ listings }: { listings: Listing[] }): ReactElement {
  const { t } = useI18n();
  const catalog = useCatalog();
  const hasActiveFilters = useHasActiveFilters();
  if (listings.length > 0) return <EventList listings={listings} />;
  if (!catalog.data) {
    return (
      <QueryFallback
        query={catalog}
        skeleton={<EventListSkeleton />}
        offlineMessage={t("discover.firstLaunchOffline")}
      />
    );
  }
  if (!hasActiveFilters) {
    return (
      <StatusView
        icon="pin-outline"
        title={t("discover.emptyCatalog")}
        message={t("discover.emptyCatalogMessage")}
      />
    );
  }
  return (
    <StatusView
      icon="search-outline"
      title={t("discover.noMatches")}
      message={t("discover.noMatchesMessage")}
    >
      <Button variant="primary" label={t("filters.clear")} onPress={clearFilters} />
    </StatusView>
  );
}
