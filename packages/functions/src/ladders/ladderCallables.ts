import type { CallableImplementation } from "../callables/implementCallable";

export const LADDER_CALLABLES: CallableImplementation[] = []; // SLOT(trips)
