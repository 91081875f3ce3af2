import { createPersistedStore } from "@/storage/createPersistedStore";
import type { RecordVersion } from "./records";

export type UnsavedForm<Values = unknown> = {
  title: string;
  values: Values;
  version: RecordVersion;
};

/** Forms whose values the server has not confirmed, by the path of the route that shows them. */
export const useUnsavedFormStore = createPersistedStore<{
  formsByPath: Record<string, UnsavedForm>;
}>("unsavedForms", { formsByPath: {} });

export function getUnsavedForm<Values>(path: string): UnsavedForm<Values> | undefined {
  return useUnsavedFormStore.getState().formsByPath[path] as UnsavedForm<Values> | undefined;
}

export function storeUnsavedForm(path: string, form: UnsavedForm): void {
  useUnsavedFormStore.setState(({ formsByPath }) => ({
    formsByPath: { ...formsByPath, [path]: form },
  }));
}

export function deleteUnsavedForm(path: string): void {
  const { [path]: _deletedForm, ...formsByPath } = useUnsavedFormStore.getState().formsByPath;
  useUnsavedFormStore.setState({ formsByPath });
}
