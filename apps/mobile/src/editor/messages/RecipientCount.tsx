import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { InlineAlert } from "@/components/InlineAlert";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { useI18n } from "@/i18n/useI18n";

type Props = { query: UseQueryResult<number>; isBrandActive: boolean };

export function RecipientCount({ query, isBrandActive }: Props): ReactElement {
  const { t } = useI18n();
  const count = query.data;
  if (!isBrandActive)
    return <InlineAlert severity="warning" message={t("editorBrands.messages.inactive")} />;
  if (count === 0)
    return <InlineAlert severity="warning" message={t("editorBrands.messages.noRecipients")} />;
  if (count)
    return (
      <InlineAlert severity="info" message={t("editorBrands.messages.recipientCount", { count })} />
    );
  if (!query.isFetching)
    return (
      <InlineAlert severity="warning" message={t("editorBrands.messages.unknownRecipients")} />
    );
  return (
    <SkeletonGroup>
      <SkeletonBlock height={34} />
    </SkeletonGroup>
  );
}
