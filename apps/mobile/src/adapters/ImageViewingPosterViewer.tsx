import type { ReactElement } from "react";
import ImageViewing from "react-native-image-viewing";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { useI18n } from "@/i18n/useI18n";
import type { PosterViewerProps } from "@/services/services";
import { colors, spacing } from "@/theme/tokens";

export function ImageViewingPosterViewer({ imageUrl, onClose }: PosterViewerProps): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  return (
    <ImageViewing
      visible
      images={[{ uri: imageUrl }]}
      imageIndex={0}
      backgroundColor={colors.background}
      onRequestClose={onClose}
      HeaderComponent={() => (
        <IconButton
          icon="close"
          label={t("common.close")}
          onPress={onClose}
          style={{ alignSelf: "flex-end", margin: spacing.lg, marginTop: insets.top + spacing.md }}
        />
      )}
    />
  );
}
