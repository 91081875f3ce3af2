import { useStore } from "@tanstack/react-form";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { getErrorBody } from "@/api/errors";
import { Button } from "@/components/Button";
import { showToast } from "@/components/toast";
import { MESSAGE_KINDS } from "@/i18n/suggestedValues";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { BrandSummary } from "../brands/BrandSummary";
import type { EditorBrand } from "../brands/brandValues";
import { MessageBodyField } from "../brands/MessageBodyField";
import { ChoiceField } from "../form/ChoiceField";
import { FormFallback } from "../form/FormFallback";
import { FormField, FormTextField } from "../form/FormField";
import { FormScreen } from "../form/FormScreen";
import type { FieldErrors } from "../form/fields";
import { useRecord } from "../form/records";
import { type Submission, useEditorForm } from "../form/useEditorForm";
import { getMessagesRoute, getNewMessageRoute } from "../routes";
import { type MessageValues, sendMessage, useRecipientCount } from "./queries";
import { RecipientCount } from "./RecipientCount";
import { SendMessageSheet } from "./SendMessageSheet";

const MAX_LENGTHS = { subject: 200, body: 5_000 };

function MessageForm({ title, brand }: { title: string; brand: EditorBrand }): ReactElement {
  const { t, language } = useI18n();
  const [isConfirming, setIsConfirming] = useState(false);

  function validateValues(values: MessageValues): FieldErrors {
    const errors: FieldErrors = {};
    if (!brand.messageKinds.includes(values.kind)) errors.kind = t("editorBrands.errors.kind");
    for (const name of ["subject", "body"] as const) {
      const maxLength = MAX_LENGTHS[name];
      if (values[name].trim() === "") errors[name] = t(`editorBrands.errors.${name}`);
      if (values[name].length > maxLength)
        errors[name] = t("editorBrands.errors.tooLong", { maxLength });
    }
    return errors;
  }

  async function sendValues({
    values,
    version,
    setVersion,
  }: Submission<MessageValues>): Promise<void> {
    try {
      await sendMessage(brand.id, version.id, values);
    } catch (error) {
      // Once the editor knows that the earlier text went out, a further attempt is a new update.
      const isAlreadySent = getErrorBody(error).code === "message_already_sent";
      if (isAlreadySent) setVersion({ id: randomUUID(), updatedAt: null });
      throw error;
    }
    setIsConfirming(false);
    showToast({ severity: "success", message: t("editorBrands.messages.queued") });
  }

  const form = useEditorForm({
    path: getNewMessageRoute(brand.id),
    initialValues: { kind: brand.messageKinds[0] ?? "", subject: "", body: "" },
    getTitle: (values) => values.subject,
    validateValues,
    sendValues,
    onSuccess: () => router.dismissTo(getMessagesRoute(brand.id)),
  });
  const kind = useStore(form.api.store, (state) => state.values.kind);
  const countQuery = useRecipientCount(brand.id, kind);
  const kindOptions = brand.messageKinds.map((value) => ({
    value,
    label: MESSAGE_KINDS.formatValue(value, language),
  }));

  return (
    <FormScreen
      form={form}
      title={title}
      actions={
        <Button
          variant="primary"
          label={t("editorBrands.messages.preview")}
          disabled={form.isSubmitDisabled}
          onPress={() => setIsConfirming(form.validateFields())}
        />
      }
    >
      <View style={layout.row}>
        <BrandSummary brand={brand} />
      </View>
      <FormField form={form} name="kind">
        {(field) => (
          <>
            <ChoiceField {...field} options={kindOptions} />
            <RecipientCount query={countQuery} isBrandActive={brand.active} />
          </>
        )}
      </FormField>
      <FormTextField form={form} name="subject" />
      <FormField form={form} name="body">
        {(field) => <MessageBodyField {...field} />}
      </FormField>
      {isConfirming && (
        <SendMessageSheet brand={brand} form={form} onClose={() => setIsConfirming(false)} />
      )}
    </FormScreen>
  );
}

export function NewMessageScreen({ brandId }: { brandId: string }): ReactElement {
  const title = useI18n().t("editorBrands.messages.newMessage");
  const query = useRecord("brands", brandId);
  if (!query.data) return <FormFallback title={title} query={query} />;
  return <MessageForm title={title} brand={query.data} />;
}
