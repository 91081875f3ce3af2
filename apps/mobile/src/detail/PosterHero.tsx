import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { resolveApiUrl } from "@/api/client";
import { SpringPressable } from "@/components/SpringPressable";
import type { FashionEvent } from "@/events/event";
import { POSTER_ASPECT_RATIO, Poster } from "@/events/Poster";
import { useI18n } from "@/i18n/useI18n";
import { useServices } from "@/services/services";
import { applyOpacity, colors, floatingShadow, radius, spacing } from "@/theme/tokens";

const MAX_HEIGHT_RATIO = 0.34;
// The width that the back and share buttons take on both sides.
const SIDE_CONTROLS_WIDTH = 136;

/** The whole poster, in its own proportions, over a blurred copy. A press opens the viewer. */
export function PosterHero({ event }: { event: FashionEvent }): ReactElement {
  const { t } = useI18n();
  const { PosterViewer } = useServices();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [loadedAspectRatio, setLoadedAspectRatio] = useState<number | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const aspectRatio = loadedAspectRatio ?? POSTER_ASPECT_RATIO;
  const maxPosterHeight = window.height * MAX_HEIGHT_RATIO;
  const width = Math.min(window.width - SIDE_CONTROLS_WIDTH, maxPosterHeight * aspectRatio);
  const paddingTop = insets.top + spacing.lg;
  // The height is independent of the image, so the content below does not move when it loads.
  const height = paddingTop + maxPosterHeight + styles.hero.paddingBottom;
  const imageUrl = resolveApiUrl(event.posterUrl);

  return (
    <View style={[styles.hero, { paddingTop, height }]}>
      <Image
        source={resolveApiUrl(event.posterThumbnailUrl)}
        blurRadius={40}
        alt=""
        style={styles.backdrop}
      />
      <LinearGradient
        colors={[applyOpacity(colors.background, 0.4), colors.background]}
        locations={[0, 0.97]}
        style={StyleSheet.absoluteFill}
      />
      <SpringPressable
        aria-label={t("detail.viewPoster")}
        onPress={() => setIsViewerOpen(loadedAspectRatio !== null)}
        style={[styles.poster, { width, height: width / aspectRatio }]}
      >
        {loadedAspectRatio === null && (
          <Poster imagePath={event.posterThumbnailUrl} eventType={event.type} width={width} />
        )}
        <Image
          source={imageUrl}
          alt=""
          onLoad={({ source }) => setLoadedAspectRatio(source.width / source.height)}
          style={[StyleSheet.absoluteFill, loadedAspectRatio === null && styles.hidden]}
        />
      </SpringPressable>
      {isViewerOpen && <PosterViewer imageUrl={imageUrl} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    paddingBottom: spacing.xl,
  },
  backdrop: { position: "absolute", inset: -60 },
  poster: { overflow: "hidden", borderRadius: radius.md, boxShadow: floatingShadow },
  hidden: { opacity: 0 },
});
