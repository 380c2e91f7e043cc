import type { CallableImplementation } from "../callables/implementCallable";

export const ACCOUNT_CALLABLES: CallableImplementation[] = []; // SLOT(groups)
