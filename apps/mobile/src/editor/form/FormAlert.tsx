import { type AnyFormApi, useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { InlineAlert } from "@/components/InlineAlert";
import { RequestAlert } from "@/components/RequestAlert";
import { useI18n } from "@/i18n/useI18n";
import type { FieldName } from "./fields";
import type { EditorForm } from "./useEditorForm";
import { useIsUploadingImage } from "./useImageUpload";

/** Says why a form is not saved: an upload, its invalid fields, the connection or the request. */
export function FormAlert<Values>({ form }: { form: EditorForm<Values> }): ReactElement {
  const { t } = useI18n();
  const isUploadingImage = useIsUploadingImage();
  const api: AnyFormApi = form.api;
  const invalidFieldLabels = useStore(api.store, ({ fieldMeta }) =>
    Object.keys(fieldMeta)
      .filter((name) => fieldMeta[name]?.errorMap.onSubmit)
      .map((name) => t(`editor.fields.${name as FieldName}`))
      .join(", "),
  );
  if (isUploadingImage) return <InlineAlert severity="info" message={t("editor.image.pending")} />;
  if (invalidFieldLabels) {
    return (
      <InlineAlert
        severity="error"
        message={t("editor.invalidFields", { fields: invalidFieldLabels })}
      />
    );
  }
  return <RequestAlert error={form.requestError} offlineMessage={t("editor.offline")} />;
}
