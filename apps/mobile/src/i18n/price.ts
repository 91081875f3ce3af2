import type { Language } from "./language";

/** Returns the amount typed as `12,50`, `€12.50` or `1 200 EUR`, or null if it is ambiguous. */
export function parsePriceEur(text: string): number | null {
  const digits = text.replace(/\s|€|euros?|eur/gi, "").replace(",", ".");
  return /^\d{1,6}(\.\d{0,2})?$/.test(digits) ? Number(digits) : null;
}

export function formatPriceEur(priceEur: number, language: Language): string {
  const amount = priceEur.toFixed(Number.isInteger(priceEur) ? 0 : 2);
  return language === "fr" ? `${amount.replace(".", ",")}\u00a0€` : `€${amount}`;
}
