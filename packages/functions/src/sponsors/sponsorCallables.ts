import type { CallableImplementation } from "../callables/implementCallable";

export const SPONSOR_CALLABLES: CallableImplementation[] = []; // SLOT(web)
