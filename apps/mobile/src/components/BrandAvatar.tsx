import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { resolveApiUrl } from "@/api/client";
import { avatarColors, colors, radius } from "@/theme/tokens";
import { AppText } from "./AppText";

type Props = { name: string; logoUrl: string | null; size?: number };

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join("");
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

/** A brand's logo, or its initials when it has none or the logo has not loaded. */
export function BrandAvatar({ name, logoUrl, size = 40 }: Props): ReactElement {
  const [loadedLogoUrl, setLoadedLogoUrl] = useState<string>();
  const isLogoVisible = loadedLogoUrl === logoUrl;
  const backgroundColor = isLogoVisible ? colors.text : getAvatarColor(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {!isLogoVisible && (
        <AppText
          variant="title"
          role="none"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </AppText>
      )}
      {!!logoUrl && (
        <Image
          source={resolveApiUrl(logoUrl)}
          contentFit="contain"
          alt=""
          onLoad={() => setLoadedLogoUrl(logoUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.pill,
  },
});
