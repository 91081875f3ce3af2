import type { ReactElement } from "react";
import { Section } from "@/components/Section";
import { MESSAGE_KINDS } from "@/i18n/suggestedValues";
import { useI18n } from "@/i18n/useI18n";
import { FormField, FormTextField } from "../form/FormField";
import { ImageField } from "../form/ImageField";
import { SuggestedValuesField } from "../form/SuggestedValuesField";
import type { EditorForm } from "../form/useEditorForm";
import type { BrandValues } from "./brandValues";
import { MessageBodyField } from "./MessageBodyField";

/** The fields that the brand screen and the event form's sheet share. */
export function BrandFields({ form }: { form: EditorForm<BrandValues> }): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <FormField form={form} name="logoUrl">
        {(field) => (
          <ImageField {...field} variant="logo">
            <FormTextField form={form} name="name" autoCapitalize="words" autoCorrect={false} />
          </ImageField>
        )}
      </FormField>
      <FormTextField
        form={form}
        name="contactEmail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        hint={t("editorBrands.contactHint")}
      />
      <FormField form={form} name="messageKinds">
        {(field) => <SuggestedValuesField {...field} suggestions={MESSAGE_KINDS} />}
      </FormField>
      <Section title={t("editorBrands.sampleMessage")}>
        <FormTextField form={form} name="sampleMessage.subject" />
        <FormField form={form} name="sampleMessage.body">
          {(field) => <MessageBodyField {...field} />}
        </FormField>
      </Section>
    </>
  );
}
