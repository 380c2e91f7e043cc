import type { CallableImplementation } from "../callables/implementCallable";
import { createOuting } from "./createOuting";
import { finishOuting } from "./finishOuting";
import { reopenOuting } from "./reopenOuting";

export const OUTING_CALLABLES: CallableImplementation[] = [createOuting, finishOuting, reopenOuting];
