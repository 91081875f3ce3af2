import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { showToast } from "@/components/toast";
import type { Position } from "@/geo/position";
import { useI18n } from "@/i18n/useI18n";
import { type PositionResult, requestUserPosition } from "./userPosition";

/** Requests the user's position, and says why when there is none. */
export function usePositionRequest(
  onPosition?: (position: Position) => void,
): UseMutationResult<PositionResult, Error, void> {
  const { t } = useI18n();
  return useMutation({
    mutationFn: requestUserPosition,
    onSuccess: (result) => {
      if (typeof result === "string") {
        showToast({ severity: "info", message: t(`map.position.${result}`) });
      } else {
        onPosition?.(result);
      }
    },
  });
}
