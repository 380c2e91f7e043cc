import type { CallableImplementation } from "../callables/implementCallable";

export const SEASON_CALLABLES: CallableImplementation[] = []; // SLOT(trips)
