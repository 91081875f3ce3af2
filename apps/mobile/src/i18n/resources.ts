import type { Language } from "./language";
import * as namespaces from "./messages";

export type Messages = { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]["en"] };

export function getMessages(language: Language): Messages {
  const entries = Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]);
  return Object.fromEntries(entries);
}
