import type { CallableImplementation } from "../callables/implementCallable";

export const TRIP_CALLABLES: CallableImplementation[] = []; // SLOT(trips)
