import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { apiClient, type Schemas } from "@/api/client";
import { EDITOR_LIST_QUERY_NAME, getRecordPath } from "../form/records";

const DELIVERY_POLL_INTERVAL_MS = 2_000;

export type BrandMessage = Schemas["BrandMessageResponse"];
export type MessageValues = Omit<Schemas["BrandMessageRequest"], "id">;

function getMessagesPath(brandId: string): string {
  return `${getRecordPath("brands", brandId)}/messages`;
}

/** A brand's updates, newest first. The counts are polled while any delivery is pending. */
export function useBrandMessages(brandId: string): UseQueryResult<BrandMessage[]> {
  return useQuery({
    queryKey: [EDITOR_LIST_QUERY_NAME, "messages", brandId],
    queryFn: async () => (await apiClient.get<BrandMessage[]>(getMessagesPath(brandId))).data,
    refetchInterval: ({ state }) =>
      state.data?.some(({ pendingCount }) => pendingCount > 0) ? DELIVERY_POLL_INTERVAL_MS : false,
  });
}

export function useRecipientCount(brandId: string, kind: string): UseQueryResult<number> {
  return useQuery({
    queryKey: ["recipientCount", brandId, kind],
    queryFn: async () => {
      const path = `${getRecordPath("brands", brandId)}/recipient-count`;
      const response = await apiClient.get<Schemas["RecipientCountResponse"]>(path, {
        params: { kind },
      });
      return response.data.recipientCount;
    },
  });
}

export function useMessagePreview(
  brandId: string,
  { subject, body }: MessageValues,
): UseQueryResult<Schemas["RenderedMessage"]> {
  return useQuery({
    queryKey: ["messagePreview", brandId, subject, body],
    queryFn: async () => {
      const path = `${getMessagesPath(brandId)}/preview`;
      return (await apiClient.post<Schemas["RenderedMessage"]>(path, { subject, body })).data;
    },
    retry: false,
    gcTime: 0,
  });
}

/** Repeating a call with the same `id` sends nothing. */
export async function sendMessage(
  brandId: string,
  id: string,
  values: MessageValues,
): Promise<void> {
  await apiClient.post(getMessagesPath(brandId), { ...values, id });
}
