import type { CallableImplementation } from "../callables/implementCallable";

export const HANDICAP_CALLABLES: CallableImplementation[] = []; // SLOT(groups)
