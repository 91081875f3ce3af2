import type { TFunction } from "i18next";
import type { Schemas } from "@/api/client";
import { isEmailAddress } from "@/text/email";
import { normalizeSearchText } from "@/text/normalizeSearchText";
import type { FieldErrors } from "../form/fields";

export type EditorBrand = Schemas["EditorBrand"];
export type BrandValues = Omit<EditorBrand, "id" | "updatedAt">;

/** A new brand starts with a usable first message, so it needs only a name and a contact. */
export function createBrandValues(name: string, t: TFunction): BrandValues {
  return {
    name,
    logoUrl: null,
    contactEmail: "",
    messageKinds: ["event_invitations"],
    sampleMessage: {
      subject: t("editorBrands.defaultSubject"),
      body: t("editorBrands.defaultBody"),
    },
    active: true,
  };
}

export function toBrandValues(brand: EditorBrand): BrandValues {
  const { id: _id, updatedAt: _updatedAt, ...values } = brand;
  return values;
}

export function validateBrandValues(values: BrandValues, t: TFunction): FieldErrors {
  const errors: FieldErrors = {};
  const { subject, body } = values.sampleMessage;
  if (values.name.trim() === "") errors.name = t("editorBrands.errors.name");
  if (!isEmailAddress(values.contactEmail)) errors.contactEmail = t("editorBrands.errors.email");
  if (values.messageKinds.length === 0) errors.messageKinds = t("editorBrands.errors.kind");
  if (subject.trim() === "") errors["sampleMessage.subject"] = t("editorBrands.errors.subject");
  if (body.trim() === "") errors["sampleMessage.body"] = t("editorBrands.errors.body");
  return errors;
}

/** Returns the brands whose name contains every word of `searchText`. */
export function filterBrands(brands: EditorBrand[], searchText: string): EditorBrand[] {
  const words = normalizeSearchText(searchText).split(" ");
  return brands.filter((brand) => {
    const name = normalizeSearchText(brand.name);
    return words.every((word) => name.includes(word));
  });
}
