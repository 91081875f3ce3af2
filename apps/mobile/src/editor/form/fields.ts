import type { DeepKeysOfType } from "@tanstack/react-form";
import type { Messages } from "@/i18n/resources";

/** A field's path in a form's values, in the request body, and in the `editor.fields` messages. */
export type FieldName = DeepKeysOfType<Messages["editor"]["fields"], string>;

export type FieldErrors = Partial<Record<FieldName, string>>;

/** Assigns the error of a list item, such as `sessions.3.end`, to the field of its list. */
export function parseServerFieldErrors(errorsByPath: Record<string, string>): FieldErrors {
  return Object.fromEntries(
    Object.entries(errorsByPath).map(([path, message]) => [path.replace(/\.\d.*/, ""), message]),
  );
}
