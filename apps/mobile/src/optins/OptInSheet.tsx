import { router } from "expo-router";
import type { ReactElement } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import { colors } from "@/theme/tokens";
import { OptInPreviewSheet } from "./OptInPreviewSheet";
import { closeOptInSheet, useOptInSheetStore } from "./optInSheetStore";
import { useActiveOptIns } from "./queries";

function openProfile(): void {
  closeOptInSheet();
  router.dismissTo("/profile");
}

/** Rendered once, above every screen: the preview, or the consent that is already active. */
export function OptInSheet(): ReactElement | null {
  const { t } = useI18n();
  const brand = useOptInSheetStore((state) => state.brand);
  const activeOptIn = useActiveOptIns().data?.find((optIn) => optIn.brandId === brand?.id);
  if (!brand) return null;
  if (!activeOptIn) return <OptInPreviewSheet brand={brand} />;
  const title = t("optIns.alreadyFollowing", { brand: brand.name });
  return (
    <Sheet label={title} onClose={closeOptInSheet}>
      <AppText variant="title">{title}</AppText>
      <AppText color={colors.textSecondary}>{activeOptIn.consentText}</AppText>
      <Button icon="person-outline" label={t("optIns.manage")} onPress={openProfile} />
    </Sheet>
  );
}
