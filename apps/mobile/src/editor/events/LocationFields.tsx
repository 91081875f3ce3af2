import { useField } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { Section } from "@/components/Section";
import { TextField } from "@/components/TextField";
import { useI18n } from "@/i18n/useI18n";
import { FormField, FormTextField } from "../form/FormField";
import type { EditorForm } from "../form/useEditorForm";
import { type AddressResult, AddressResults } from "../location/AddressResults";
import { type Pin, PinField } from "../location/PinField";
import type { EventValues } from "./eventValues";

const MAX_ADDRESS_LENGTH = 200;
// A house number alone matches nothing, so the search waits for a word.
const SEARCHABLE_TEXT = /\p{L}{2}/u;

export function LocationFields({ form }: { form: EditorForm<EventValues> }): ReactElement {
  const { t } = useI18n();
  const pinField = useField({ form: form.api, name: "pin" });
  const pin = pinField.state.value;

  function setLocation(address: string, postcode: string, newPin: Pin | null): void {
    form.api.setFieldValue("postcode", postcode);
    form.api.setFieldValue("address", address);
    pinField.handleChange(newPin);
  }

  function selectResult({ address, postcode, lat, lng, isApproximate }: AddressResult): void {
    Keyboard.dismiss();
    setLocation(address, postcode, { lat, lng, isApproximate });
  }

  function movePin(newPin: Pin): void {
    const { address, postcode } = form.api.state.values;
    setLocation(address, postcode || (address.match(/\b\d{5}\b/)?.[0] ?? ""), newPin);
  }

  return (
    <Section title={t("editorEvents.location.title")}>
      <FormField form={form} name="address">
        {({ label, value: address, error }, scrollIntoView) => (
          <>
            <TextField
              label={label}
              value={address}
              error={error}
              icon="search-outline"
              placeholder={t("editorEvents.location.placeholder")}
              maxLength={MAX_ADDRESS_LENGTH}
              autoCorrect={false}
              enterKeyHint="search"
              onChangeText={(text) => {
                setLocation(text, "", null);
                // Leaves room for the results between the field and the keyboard.
                scrollIntoView();
              }}
            />
            {!pin && SEARCHABLE_TEXT.test(address) && (
              <AddressResults
                searchText={address.trim()}
                hasFieldError={!!error}
                onSelect={selectResult}
              />
            )}
            {(pin !== null || address.trim() !== "") && <PinField pin={pin} onChange={movePin} />}
          </>
        )}
      </FormField>
      {pin && <FormTextField form={form} name="postcode" inputMode="numeric" maxLength={5} />}
    </Section>
  );
}
