import { create } from "zustand";

/** Counts this phone's changes to its claim offers. Offers have no listener, so Home reloads them when it changes. */
export const useClaimRevisionStore = create(() => ({ revision: 0 }));

export function incrementClaimRevision(): void {
  useClaimRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
