import type { CallableImplementation } from "../callables/implementCallable";

export const CLAIM_CALLABLES: CallableImplementation[] = []; // SLOT(groups)
