import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { resolveApiUrl } from "@/api/client";
import { getUserMessage, isTransientError } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { Chip, ChipGroup } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { POSTER_ASPECT_RATIO } from "@/events/Poster";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, radius, spacing } from "@/theme/tokens";
import type { FieldProps } from "./FormField";
import { useImageUpload } from "./useImageUpload";

type Props = FieldProps<string | null> & {
  variant: "poster" | "logo";
  /** Fields to show beside the image. */
  children: ReactNode;
};

export function ImageField({
  label,
  value,
  error,
  onChange,
  variant,
  children,
}: Props): ReactElement {
  const { t } = useI18n();
  const upload = useImageUpload(onChange);
  const isUploading = upload.previewUri !== undefined;
  const imageUri = upload.previewUri ?? (value && resolveApiUrl(value));
  const errorMessage = upload.error ? getUserMessage(upload.error) : error;
  return (
    <>
      <View style={styles.row}>
        <SpringPressable
          aria-label={t(`editor.image.${variant}.${value ? "change" : "add"}`)}
          disabled={isUploading}
          onPress={upload.pickImage}
          style={[
            styles.tile,
            styles[variant],
            !imageUri && styles.emptyTile,
            !!errorMessage && styles.invalidTile,
          ]}
        >
          <Icon name="image-outline" size={24} color={colors.accent} />
          {imageUri ? (
            <>
              <Image
                source={imageUri}
                contentFit={variant === "logo" ? "contain" : "cover"}
                alt=""
                style={[StyleSheet.absoluteFill, variant === "logo" && styles.logoImage]}
              />
              {variant === "poster" && (
                <View style={styles.editBadge}>
                  <Icon name="pencil" size={13} />
                </View>
              )}
            </>
          ) : (
            <AppText variant="captionStrong" color={colors.textSecondary} numberOfLines={1}>
              {label}
            </AppText>
          )}
        </SpringPressable>
        <View style={styles.fields}>{children}</View>
      </View>
      {isUploading ? (
        <View style={layout.row}>
          <View
            accessible
            role="progressbar"
            aria-label={t("editor.image.progress")}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={upload.progressPercent}
            style={styles.track}
          >
            <View style={[styles.progress, { width: `${upload.progressPercent}%` }]} />
          </View>
          <AppText variant="caption" color={colors.textSecondary} aria-hidden>
            {t("editor.image.percent", { percent: upload.progressPercent })}
          </AppText>
          <Chip label={t("common.cancel")} onPress={upload.cancelUpload} />
        </View>
      ) : (
        <FieldError message={errorMessage} />
      )}
      {isTransientError(upload.error) && (
        <ChipGroup>
          <Chip icon="refresh" label={t("editor.image.retry")} onPress={upload.retryUpload} />
        </ChipGroup>
      )}
      {variant === "logo" && !!value && !isUploading && (
        <ChipGroup>
          <Chip icon="close" label={t("editor.image.logo.remove")} onPress={() => onChange(null)} />
        </ChipGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 14 },
  fields: { flex: 1, gap: spacing.sm },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    overflow: "hidden",
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  poster: { width: "34%", maxWidth: 122, aspectRatio: POSTER_ASPECT_RATIO },
  logo: { width: 72, height: 72 },
  logoImage: { backgroundColor: colors.text },
  emptyTile: { borderStyle: "dashed", borderColor: colors.borderStrong },
  invalidTile: { borderColor: colors.danger },
  editBadge: {
    position: "absolute",
    right: spacing.xs,
    top: spacing.xs,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  track: {
    flex: 1,
    height: 6,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  progress: { height: "100%", backgroundColor: colors.accent },
});
