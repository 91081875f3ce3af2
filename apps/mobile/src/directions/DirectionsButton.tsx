import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import type { FashionEvent } from "@/events/event";
import { useI18n } from "@/i18n/useI18n";
import { DirectionsSheet } from "./DirectionsSheet";

export function DirectionsButton({ event }: { event: FashionEvent }): ReactElement {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        icon="navigate-outline"
        label={t("directions.title")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DirectionsSheet event={event} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
