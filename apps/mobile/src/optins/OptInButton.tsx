import type { ReactElement } from "react";
import { useIsOffline } from "@/api/connectivity";
import { useUserId } from "@/auth/session";
import { openSignIn } from "@/auth/signInFlow";
import { Button } from "@/components/Button";
import { useI18n } from "@/i18n/useI18n";
import { type BrandReference, openOptInSheet } from "./optInSheetStore";
import { useActiveOptIns } from "./queries";

type Props = { brand: BrandReference; eventId: string };

export function OptInButton({ brand, eventId }: Props): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const isSignedIn = useUserId() !== undefined;
  const isOptedIn = useActiveOptIns().data?.some((optIn) => optIn.brandId === brand.id);
  return (
    <Button
      icon={isOptedIn ? "checkmark-circle" : "mail-outline"}
      label={t(isOptedIn ? "optIns.following" : "optIns.keepMePosted")}
      disabled={isOffline}
      onPress={() =>
        isSignedIn
          ? openOptInSheet(brand)
          : openSignIn({ type: "optIn", eventId, brandId: brand.id, name: brand.name })
      }
    />
  );
}
