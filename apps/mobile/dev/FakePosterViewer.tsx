import type { ReactElement } from "react";
import { Image, Modal, StyleSheet } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useI18n } from "@/i18n/useI18n";
import type { PosterViewerProps } from "@/services/services";
import { colors, spacing } from "@/theme/tokens";

export function FakePosterViewer({ imageUrl, onClose }: PosterViewerProps): ReactElement {
  const { t } = useI18n();
  return (
    <Modal animationType="fade" onRequestClose={onClose}>
      <Image source={{ uri: imageUrl }} resizeMode="contain" style={styles.image} />
      <IconButton icon="close" label={t("common.close")} onPress={onClose} style={styles.close} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, backgroundColor: colors.background },
  close: { position: "absolute", top: spacing.lg, right: spacing.lg },
});
