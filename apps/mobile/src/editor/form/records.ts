import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { apiClient, type Schemas } from "@/api/client";
import { getErrorBody, getErrorStatus } from "@/api/errors";
import { queryClient } from "@/api/queryClient";

type Records = { events: Schemas["EditorEvent"]; brands: Schemas["EditorBrand"] };
type Contents = { events: Schemas["EventCreateRequest"]; brands: Schemas["BrandCreateRequest"] };
type Collection = keyof Records;

/** The version that a form edits. A null `updatedAt` creates the record, or replaces any version. */
export type RecordVersion = { id: string; updatedAt: string | null };

/** The first key element of the list queries, which every write invalidates. */
export const EDITOR_LIST_QUERY_NAME = "editorList";
const RECORD_QUERY_NAME = "editorRecord";

export function isEditConflict(error: unknown): boolean {
  return getErrorBody(error).code === "edit_conflict";
}

export function getRecordPath(collection: Collection, id: string): string {
  return `/editor/${collection}/${encodeURIComponent(id)}`;
}

async function fetchRecord<Name extends Collection>(
  collection: Name,
  id: string,
): Promise<Records[Name]> {
  return (await apiClient.get<Records[Name]>(getRecordPath(collection, id))).data;
}

/** Loads a record once per screen, so that a form never starts from a cached version. */
export function useRecord<Name extends Collection>(
  collection: Name,
  id: string,
): UseQueryResult<Records[Name]> {
  return useQuery({
    queryKey: [RECORD_QUERY_NAME, id],
    queryFn: () => fetchRecord(collection, id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function reloadRecord(id: string): void {
  void queryClient.resetQueries({ queryKey: [RECORD_QUERY_NAME, id] });
}

export function invalidateEditorLists(): void {
  void queryClient.invalidateQueries({ queryKey: [EDITOR_LIST_QUERY_NAME] });
}

/** Stores `content` under `version.id`. Repeating a call never creates a second record. */
export async function saveRecord<Name extends Collection>(
  collection: Name,
  { id, updatedAt }: RecordVersion,
  content: Contents[Name],
): Promise<Records[Name]> {
  async function updateRecord(expectedUpdatedAt: string): Promise<Records[Name]> {
    const body = { ...content, updatedAt: expectedUpdatedAt };
    return (await apiClient.put<Records[Name]>(getRecordPath(collection, id), body)).data;
  }

  async function createRecord(): Promise<Records[Name]> {
    try {
      return (await apiClient.post<Records[Name]>(`/editor/${collection}`, { ...content, id }))
        .data;
    } catch (error) {
      if (!isEditConflict(error)) throw error;
      // `id` exists with other content, for example from an attempt whose response was lost.
      return updateRecord((await fetchRecord(collection, id)).updatedAt);
    }
  }

  if (updatedAt === null) return createRecord();
  try {
    return await updateRecord(updatedAt);
  } catch (error) {
    if (getErrorStatus(error) !== 404) throw error;
    // Another editor deleted the draft while this form was open.
    return createRecord();
  }
}
