import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipGroup } from "@/components/Chip";
import { InlineAlert } from "@/components/InlineAlert";
import type { Position } from "@/geo/position";
import { useI18n } from "@/i18n/useI18n";
import { spacing } from "@/theme/tokens";
import { PinMap } from "./PinMap";
import { PinSheet } from "./PinSheet";

const PREVIEW_HEIGHT = 140;
const PREVIEW_ZOOM = 14;

export type Pin = Position & { isApproximate: boolean };

type Props = { pin: Pin | null; onChange: (pin: Pin) => void };

/** A static map of the pin, and the button that opens an interactive one. */
export function PinField({ pin, onChange }: Props): ReactElement {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const camera = useMemo(() => pin && { center: pin, zoom: PREVIEW_ZOOM }, [pin]);

  function confirmPosition({ lat, lng }: Position): void {
    setIsSheetOpen(false);
    onChange({ lat, lng, isApproximate: false });
  }

  return (
    <View style={styles.field}>
      {camera && <PinMap camera={camera} position={pin} height={PREVIEW_HEIGHT} />}
      <View style={pin && styles.mapOverlay}>
        <ChipGroup>
          <Chip
            icon="pin-outline"
            label={t(`editorEvents.location.${pin ? "movePin" : "addPin"}`)}
            onPress={() => setIsSheetOpen(true)}
          />
        </ChipGroup>
      </View>
      {pin?.isApproximate && (
        <InlineAlert severity="warning" message={t("editorEvents.location.approximateHint")} />
      )}
      {isSheetOpen && (
        <PinSheet
          initialPosition={pin}
          onConfirm={confirmPosition}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  mapOverlay: { position: "absolute", top: spacing.xs, right: spacing.sm },
});
