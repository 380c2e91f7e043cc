import type { CallableImplementation } from "../callables/implementCallable";
import { createOuting } from "./createOuting";

export const OUTING_CALLABLES: CallableImplementation[] = [createOuting];
