import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { apiClient, type Schemas } from "@/api/client";
import { getErrorStatus } from "@/api/errors";
import { queryClient } from "@/api/queryClient";
import { getUserId, useUserId } from "@/auth/session";
import { syncAccount } from "@/auth/useAccountSync";
import { useI18n } from "@/i18n/useI18n";

export type OptIn = Schemas["OptInResponse"];
export type OptInPreview = Schemas["OptInPreviewResponse"];

/** The member's active opt-ins, newest first. */
export function useActiveOptIns(): UseQueryResult<OptIn[]> {
  const userId = useUserId();
  return useQuery({
    queryKey: ["optIns", userId],
    queryFn: async () => (await apiClient.get<OptIn[]>("/optins")).data,
    select: (optIns) => optIns.filter((optIn) => optIn.status === "active"),
    enabled: userId !== undefined,
  });
}

export function useOptInPreview(brandId: string): UseQueryResult<OptInPreview> {
  const { language } = useI18n();
  return useQuery({
    queryKey: ["optInPreview", brandId],
    queryFn: async () => {
      // The preview shares the account's language, so a recent change must reach the server first.
      await syncAccount(language);
      return (await apiClient.get<OptInPreview>("/optins/preview", { params: { brandId } })).data;
    },
    // The text must not change unannounced while the member reads it, nor be reused later.
    staleTime: Infinity,
    gcTime: 0,
  });
}

function storeOptIn(optIn: OptIn): void {
  if (optIn.userId !== getUserId()) return;
  const queryKey = ["optIns", optIn.userId];
  queryClient.setQueryData<OptIn[]>(queryKey, (optIns = []) => [
    optIn,
    ...optIns.filter(({ id }) => id !== optIn.id),
  ]);
  void queryClient.invalidateQueries({ queryKey });
}

export function useCreateOptIn(): UseMutationResult<OptIn, Error, OptInPreview> {
  return useMutation({
    mutationFn: async ({ brand, previewHash }) =>
      (await apiClient.post<OptIn>("/optins", { brandId: brand.id, previewHash })).data,
    onSuccess: storeOptIn,
    onError: async (error) => {
      const isPreviewOutdated = getErrorStatus(error) === 409;
      if (isPreviewOutdated) await queryClient.invalidateQueries({ queryKey: ["optInPreview"] });
    },
  });
}

export function useStopOptIn(): UseMutationResult<OptIn, Error, string> {
  return useMutation({
    mutationFn: async (optInId) => (await apiClient.post<OptIn>(`/optins/${optInId}/stop`)).data,
    onSuccess: storeOptIn,
  });
}
