import type { CallableImplementation } from "../callables/implementCallable";

export const MESSAGE_CALLABLES: CallableImplementation[] = []; // SLOT(day)
