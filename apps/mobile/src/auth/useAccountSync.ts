import { useQuery } from "@tanstack/react-query";
import type { Language } from "@/i18n/language";
import { useI18n } from "@/i18n/useI18n";
import { refreshUser, type User, updateUser, useUserId } from "./session";

/** Brands and emails use the account's language, so it follows the app's. */
export async function syncAccount(language: Language): Promise<User> {
  const user = await refreshUser();
  return user.language === language ? user : updateUser({ language });
}

/** Refreshes the stored user at startup, on reconnection and in the foreground. */
export function useAccountSync(): void {
  const userId = useUserId();
  const { language } = useI18n();
  useQuery({
    queryKey: ["account", userId, language],
    queryFn: () => syncAccount(language),
    enabled: userId !== undefined,
    notifyOnChangeProps: [],
  });
}
