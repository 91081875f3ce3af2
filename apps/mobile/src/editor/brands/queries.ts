import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { apiClient } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import { EDITOR_LIST_QUERY_NAME, type RecordVersion, saveRecord } from "../form/records";
import type { BrandValues, EditorBrand } from "./brandValues";

const BRANDS_QUERY_KEY = [EDITOR_LIST_QUERY_NAME, "brands"];

/** Every brand, in alphabetical order. */
export function useBrands(): UseQueryResult<EditorBrand[]> {
  return useQuery({
    queryKey: BRANDS_QUERY_KEY,
    queryFn: async () => (await apiClient.get<EditorBrand[]>("/editor/brands")).data,
  });
}

/** Adds a new brand to the cached list, so that the event form can name it before the refetch. */
export async function saveBrand(version: RecordVersion, values: BrandValues): Promise<void> {
  const brand = await saveRecord("brands", version, values);
  queryClient.setQueryData<EditorBrand[]>(BRANDS_QUERY_KEY, (brands) =>
    brands?.every(({ id }) => id !== brand.id) ? [...brands, brand] : brands,
  );
}
