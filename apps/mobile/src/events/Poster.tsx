import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { resolveApiUrl } from "@/api/client";
import { useIsOffline } from "@/api/connectivity";
import { Icon } from "@/components/Icon";
import { applyOpacity, eventTypeColors, radius } from "@/theme/tokens";
import type { EventType } from "./event";
import { EVENT_TYPE_ICONS } from "./eventTypes";

export const POSTER_ASPECT_RATIO = 4 / 5;

type Props = { imagePath: string | null; eventType: EventType; width: number };

/** A 4:5 poster. The type's placeholder shows until the image loads, and stays if it fails. */
export function Poster({ imagePath, eventType, width }: Props): ReactElement {
  const color = eventTypeColors[eventType];
  const isOffline = useIsOffline();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width, height: width / POSTER_ASPECT_RATIO, backgroundColor: applyOpacity(color, 0.12) },
      ]}
    >
      <Icon name={EVENT_TYPE_ICONS[eventType]} size={width / 3} color={color} />
      {!!imagePath && (
        <Image
          // Remounting on reconnection retries an image that failed to load offline.
          key={String(isOffline)}
          source={resolveApiUrl(imagePath)}
          recyclingKey={imagePath}
          cachePolicy="memory-disk"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.sm,
  },
});
