import { parsePriceEur } from "@/i18n/price";
import type { Filters } from "./filters";

export type PriceInput = { mode: "any" | "free" | "maximum"; text: string };

export type FilterFormValues = Omit<Filters, "maxPriceEur"> & { price: PriceInput };

function toPriceInput(maxPriceEur: number | null): PriceInput {
  if (maxPriceEur === null) return { mode: "any", text: "" };
  if (maxPriceEur === 0) return { mode: "free", text: "" };
  return { mode: "maximum", text: String(maxPriceEur) };
}

function toMaxPriceEur({ mode, text }: PriceInput): number | null {
  if (mode === "any") return null;
  return mode === "free" ? 0 : parsePriceEur(text);
}

export function isPriceInputValid(price: PriceInput): boolean {
  return price.mode === "any" || toMaxPriceEur(price) !== null;
}

export function toFormValues({ maxPriceEur, ...filters }: Filters): FilterFormValues {
  return { ...filters, price: toPriceInput(maxPriceEur) };
}

export function toFilters({ price, ...values }: FilterFormValues): Filters {
  return { ...values, maxPriceEur: toMaxPriceEur(price) };
}
