import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api/connectivity";
import { AppText } from "@/components/AppText";
import { BrandAvatar } from "@/components/BrandAvatar";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { QueryFallback } from "@/components/QueryFallback";
import { RequestAlert } from "@/components/RequestAlert";
import { Sheet } from "@/components/Sheet";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, radius, spacing } from "@/theme/tokens";
import { OptInTerms } from "./OptInTerms";
import { type BrandReference, closeOptInSheet } from "./optInSheetStore";
import { useCreateOptIn, useOptInPreview } from "./queries";

function TermsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock height={150} borderRadius={radius.md} />
      <SkeletonBlock width="70%" height={36} borderRadius={radius.pill} />
      <SkeletonBlock height={170} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

export function OptInPreviewSheet({ brand }: { brand: BrandReference }): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const previewQuery = useOptInPreview(brand.id);
  const createOptIn = useCreateOptIn();
  const preview = previewQuery.data;
  const title = t("optIns.title", { brand: brand.name });

  function handleConfirmed(): void {
    closeOptInSheet();
    showToast({ severity: "success", message: t("optIns.confirmed", { brand: brand.name }) });
  }

  const footer = (
    <>
      <RequestAlert error={createOptIn.error} offlineMessage={t("optIns.offline")} />
      <ButtonRow>
        <Button
          label={t("common.cancel")}
          disabled={createOptIn.isPending}
          onPress={closeOptInSheet}
        />
        <Button
          variant="primary"
          label={t("common.confirm")}
          disabled={!preview || isOffline}
          isBusy={createOptIn.isPending}
          onPress={() => preview && createOptIn.mutate(preview, { onSuccess: handleConfirmed })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet label={title} onClose={closeOptInSheet} footer={footer}>
      <View style={styles.header}>
        <BrandAvatar name={brand.name} logoUrl={preview?.brand.logoUrl ?? null} size={48} />
        <View style={layout.fill}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {t("optIns.nothingSent")}
          </AppText>
        </View>
      </View>
      {preview ? (
        <OptInTerms preview={preview} />
      ) : (
        <QueryFallback query={previewQuery} skeleton={<TermsSkeleton />} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, gap: spacing.md },
  skeleton: { gap: spacing.xl, paddingVertical: spacing.lg },
});
