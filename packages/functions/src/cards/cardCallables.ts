import type { CallableImplementation } from "../callables/implementCallable";

export const CARD_CALLABLES: CallableImplementation[] = []; // SLOT(scan)
