import type { ReactElement } from "react";
import { getErrorStatus } from "@/api/errors";
import type { RetryableQuery } from "@/components/QueryFallback";
import { useI18n } from "@/i18n/useI18n";
import { FormFallback } from "../form/FormFallback";
import { useRecord } from "../form/records";
import { getUnsavedForm } from "../form/unsavedForms";
import { getDuplicateEventRoute, getEventRoute, NEW_EVENT_ROUTE } from "../routes";
import { EventForm } from "./EventForm";
import { EMPTY_EVENT_VALUES, toDuplicateValues, toEventValues } from "./eventValues";

type FallbackProps = { title: string; path: string; query: RetryableQuery };

/** An unsaved form stays usable after the draft that it started from is deleted. */
function EventFallback({ query, ...formProps }: FallbackProps): ReactElement {
  if (getErrorStatus(query.error) === 404 && getUnsavedForm(formProps.path)) {
    return <EventForm {...formProps} initialValues={EMPTY_EVENT_VALUES} />;
  }
  return <FormFallback title={formProps.title} query={query} />;
}

export function NewEventScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <EventForm
      title={t("editorEvents.newEvent")}
      path={NEW_EVENT_ROUTE}
      initialValues={EMPTY_EVENT_VALUES}
    />
  );
}

export function EditEventScreen({ eventId }: { eventId: string }): ReactElement {
  const { t, language } = useI18n();
  const query = useRecord("events", eventId);
  const formProps = { title: t("editorEvents.editEvent"), path: getEventRoute(eventId) };
  if (!query.data) return <EventFallback {...formProps} query={query} />;
  return (
    <EventForm
      {...formProps}
      event={query.data}
      initialValues={toEventValues(query.data, language)}
    />
  );
}

export function DuplicateEventScreen({ eventId }: { eventId: string }): ReactElement {
  const { t, language } = useI18n();
  const query = useRecord("events", eventId);
  const formProps = { title: t("editorEvents.newCopy"), path: getDuplicateEventRoute(eventId) };
  if (!query.data) return <EventFallback {...formProps} query={query} />;
  return <EventForm {...formProps} initialValues={toDuplicateValues(query.data, language)} />;
}
