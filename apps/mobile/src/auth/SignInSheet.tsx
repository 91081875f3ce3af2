import type { ReactElement } from "react";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import { EmailStep } from "./EmailStep";
import { LinkSentStep } from "./LinkSentStep";
import { closeSignIn, useSignInFlowStore, useSignInSheetStore } from "./signInFlow";

/** Rendered once, above every screen. `openSignIn` opens it. */
export function SignInSheet(): ReactElement | null {
  const { t } = useI18n();
  const step = useSignInSheetStore((state) => state.step);
  const sentLink = useSignInFlowStore((state) => state.sentLink);
  if (step === "closed") return null;
  return (
    <Sheet label={t("auth.signIn")} onClose={closeSignIn}>
      {step === "sent" && sentLink ? (
        <LinkSentStep sentLink={sentLink} />
      ) : (
        <EmailStep initialEmail={sentLink?.email ?? ""} />
      )}
    </Sheet>
  );
}
