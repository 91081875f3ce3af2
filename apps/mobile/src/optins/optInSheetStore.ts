import { create } from "zustand";

export type BrandReference = { id: string; name: string };

export const useOptInSheetStore = create<{ brand: BrandReference | null }>(() => ({ brand: null }));

export function openOptInSheet(brand: BrandReference): void {
  useOptInSheetStore.setState({ brand });
}

export function closeOptInSheet(): void {
  useOptInSheetStore.setState({ brand: null });
}
