import type { CallableImplementation } from "../callables/implementCallable";

export const SETTLEMENT_CALLABLES: CallableImplementation[] = []; // SLOT(games)
