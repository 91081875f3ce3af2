import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type Mutate, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [["zustand/persist", unknown]]>>;

/**
 * Creates a store that is written to AsyncStorage, under `store:<name>`, on every change.
 * List it in `shell/persistedStores.ts`, which restores it at startup and clears it on sign-out.
 */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `store:${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
