import { router } from "expo-router";
import type { ReactElement } from "react";
import { useI18n } from "@/i18n/useI18n";
import { IconButton } from "./IconButton";

/** Returns to the previous screen, or to the map when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton(): ReactElement {
  const { t } = useI18n();
  return <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />;
}
