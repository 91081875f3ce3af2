import { router } from "expo-router";
import type { ReactElement } from "react";
import { ButtonRow } from "@/components/ButtonRow";
import { LabeledRow } from "@/components/LabeledRow";
import { RowGroup } from "@/components/RowGroup";
import { showToast } from "@/components/toast";
import { openEventDetail } from "@/events/navigation";
import { useI18n } from "@/i18n/useI18n";
import { FormScreen } from "../form/FormScreen";
import { saveRecord } from "../form/records";
import { SubmitButton } from "../form/SubmitButton";
import { type Submission, useEditorForm } from "../form/useEditorForm";
import { EVENTS_ROUTE, getDuplicateEventRoute } from "../routes";
import { EventFields } from "./EventFields";
import { EventRemovalButton } from "./EventRemovalButton";
import {
  type EditorEvent,
  type EventValues,
  toEventContent,
  validateEventValues,
} from "./eventValues";
import { publishEvent } from "./queries";
import { StatusBadge } from "./StatusBadge";

type Props = {
  title: string;
  path: string;
  initialValues: EventValues;
  /** Undefined for an event that the server does not have yet. */
  event?: EditorEvent;
};

export function EventForm({ title, path, initialValues, event }: Props): ReactElement {
  const translator = useI18n();
  const { t } = translator;
  const status = event?.status ?? "draft";
  const isDraft = status === "draft";

  async function sendValues({
    values,
    action,
    version,
    setVersion,
  }: Submission<EventValues>): Promise<void> {
    const savedEvent = await saveRecord("events", version, toEventContent(values));
    setVersion(savedEvent);
    if (action === "publish") {
      await publishEvent(version.id);
      showToast({ severity: "success", message: t("editorEvents.published") });
    } else {
      showToast({
        severity: "success",
        message: t(isDraft ? "editorEvents.draftSaved" : "editorEvents.saved"),
      });
    }
  }

  const form = useEditorForm({
    path,
    initialValues,
    record: event,
    getTitle: (values) => values.title.en,
    validateValues: (values, action) =>
      validateEventValues(values, action === "publish" || !isDraft, translator),
    sendValues,
    onSuccess: () => router.dismissTo(EVENTS_ROUTE),
  });

  const actions =
    event?.status === "published" ? (
      <ButtonRow>
        <EventRemovalButton
          eventId={event.id}
          action="cancelEvent"
          disabled={form.isSubmitDisabled}
        />
        <SubmitButton form={form} label={t("common.save")} />
      </ButtonRow>
    ) : (
      <ButtonRow>
        <SubmitButton
          form={form}
          variant="secondary"
          label={t(isDraft ? "editorEvents.saveDraft" : "common.save")}
        />
        <SubmitButton
          form={form}
          action="publish"
          label={t(isDraft ? "editorEvents.publish" : "editorEvents.publishAgain")}
        />
      </ButtonRow>
    );

  return (
    <FormScreen
      form={form}
      title={title}
      accessory={<StatusBadge status={status} />}
      actions={actions}
    >
      <EventFields form={form} />
      {event && (
        <RowGroup>
          {!isDraft && (
            <LabeledRow label={t("editorEvents.view")} onPress={() => openEventDetail(event.id)} />
          )}
          <LabeledRow
            icon="copy-outline"
            label={t("editorEvents.duplicate")}
            onPress={() => router.navigate(getDuplicateEventRoute(event.id))}
          />
        </RowGroup>
      )}
      {event && isDraft && (
        <EventRemovalButton
          eventId={event.id}
          action="deleteDraft"
          disabled={form.isSubmitDisabled}
        />
      )}
    </FormScreen>
  );
}
