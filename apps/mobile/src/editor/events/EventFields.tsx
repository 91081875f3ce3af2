import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Section } from "@/components/Section";
import { ENTRIES } from "@/events/event";
import { EVENT_TYPE_ICONS, EVENT_TYPES } from "@/events/eventTypes";
import { CATEGORIES, PERKS } from "@/i18n/suggestedValues";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { eventTypeColors, spacing } from "@/theme/tokens";
import { BrandSelect } from "../brands/BrandSelect";
import { ChoiceField } from "../form/ChoiceField";
import { FormField, FormTextField } from "../form/FormField";
import { ImageField } from "../form/ImageField";
import { SuggestedValuesField } from "../form/SuggestedValuesField";
import type { EditorForm } from "../form/useEditorForm";
import { SessionsField } from "../sessions/SessionsField";
import type { EventValues } from "./eventValues";
import { LocationFields } from "./LocationFields";

type Props = { form: EditorForm<EventValues> };

function EntryFields({ form }: Props): ReactElement {
  const { t } = useI18n();
  const options = ENTRIES.map((value) => ({ value, label: t(`events.entries.${value}`) }));
  return (
    <View style={styles.group}>
      <FormField form={form} name="entry">
        {(field) => <ChoiceField {...field} options={options} />}
      </FormField>
      <View style={styles.prices}>
        <FormTextField
          form={form}
          name="priceMin"
          inputMode="decimal"
          placeholder={t("events.free")}
          style={layout.fill}
        />
        <FormTextField
          form={form}
          name="priceMax"
          inputMode="decimal"
          placeholder={t("editor.optional")}
          style={layout.fill}
        />
      </View>
      <FormTextField
        form={form}
        name="entryUrl"
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={t("editor.optional")}
      />
      <FormTextField
        form={form}
        name="entryDetails"
        multiline
        placeholder={t("editorEvents.entryDetailsPlaceholder")}
      />
    </View>
  );
}

/** Every field of an event. Those that publishing requires come first. */
export function EventFields({ form }: Props): ReactElement {
  const { t } = useI18n();
  const isShow = useStore(form.api.store, (state) => state.values.type === "show");
  const typeOptions = EVENT_TYPES.map((value) => ({
    value,
    label: t(`events.types.${value}`),
    icon: EVENT_TYPE_ICONS[value],
    iconColor: eventTypeColors[value],
  }));
  return (
    <>
      <FormField form={form} name="posterUrl">
        {(posterField) => (
          <ImageField {...posterField} variant="poster">
            <FormTextField form={form} name="title.en" autoCapitalize="words" autoCorrect={false} />
            <FormField form={form} name="brandId">
              {(field) => <BrandSelect {...field} />}
            </FormField>
          </ImageField>
        )}
      </FormField>
      <FormField form={form} name="type">
        {(field) => <ChoiceField {...field} options={typeOptions} />}
      </FormField>
      <LocationFields form={form} />
      <FormField form={form} name="sessions">
        {(field) => <SessionsField {...field} isShow={isShow} />}
      </FormField>
      <EntryFields form={form} />
      <FormField form={form} name="category">
        {({ value, onChange, ...field }) => (
          <SuggestedValuesField
            {...field}
            suggestions={CATEGORIES}
            value={value ? [value] : []}
            onChange={(categories) => onChange(categories.at(-1) ?? "")}
          />
        )}
      </FormField>
      <FormField form={form} name="perks">
        {(field) => <SuggestedValuesField {...field} suggestions={PERKS} />}
      </FormField>
      <Section title={t("editorEvents.aboutSection")}>
        <FormTextField
          form={form}
          name="description.en"
          multiline
          placeholder={t("editor.optional")}
        />
      </Section>
      <Section title={t("editorEvents.frenchSection")}>
        <FormTextField
          form={form}
          name="title.fr"
          autoCorrect={false}
          placeholder={t("editorEvents.frenchPlaceholder")}
        />
        <FormTextField
          form={form}
          name="description.fr"
          multiline
          placeholder={t("editorEvents.frenchPlaceholder")}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  prices: { flexDirection: "row", gap: spacing.md },
});
