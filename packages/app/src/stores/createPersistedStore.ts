import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type PersistedStore<State> = UseBoundStore<StoreApi<State & { isHydrated: boolean }>>;

/**
 * Creates a zustand store that is saved in AsyncStorage under `storageKey`, as format version 1.
 * A field added to `schema` later needs a default, so that stored state still parses.
 */
export function createPersistedStore<State extends object>(
  storageKey: string,
  schema: z.ZodType<State>,
  initialState: State,
): PersistedStore<State> {
  return create(
    persist(() => ({ ...initialState, isHydrated: false as boolean }), {
      name: storageKey,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (storedState, state) => ({ ...state, ...schema.safeParse(storedState).data, isHydrated: true }),
    }),
  );
}
