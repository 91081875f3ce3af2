import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Sheet } from "@/components/Sheet";
import { isInParisArea, type Position } from "@/geo/position";
import { useI18n } from "@/i18n/useI18n";
import { PARIS_CAMERA, STREET_ZOOM } from "@/map/camera";
import { colors } from "@/theme/tokens";
import { PinMap } from "./PinMap";

// The map leaves this much of the window to the rest, so that the sheet's content does not scroll.
const RESERVED_HEIGHT = 340;

type Props = {
  initialPosition: Position | null;
  onConfirm: (position: Position) => void;
  onClose: () => void;
};

export function PinSheet({ initialPosition, onConfirm, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const mapHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const [position, setPosition] = useState(initialPosition);
  const [camera] = useState(
    initialPosition ? { center: initialPosition, zoom: STREET_ZOOM } : PARIS_CAMERA,
  );
  const isOutsideParis = position !== null && !isInParisArea(position);
  const title = t(`editorEvents.location.${initialPosition ? "movePin" : "addPin"}`);
  return (
    <Sheet label={title} isContentDraggable={false} onClose={onClose}>
      <View>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {t("editorEvents.location.pinHint")}
        </AppText>
      </View>
      <PinMap camera={camera} position={position} height={mapHeight} onPress={setPosition} />
      {isOutsideParis && <FieldError message={t("editorEvents.errors.pinOutsideParis")} />}
      <Button
        variant="primary"
        label={t("editorEvents.location.confirmPin")}
        disabled={!position || isOutsideParis}
        onPress={() => position && onConfirm(position)}
      />
    </Sheet>
  );
}
