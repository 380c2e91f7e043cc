import type { CallableImplementation } from "../callables/implementCallable";

export const GROUP_CALLABLES: CallableImplementation[] = []; // SLOT(groups)
