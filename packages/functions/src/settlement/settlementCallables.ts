import type { CallableImplementation } from "../callables/implementCallable";
import { markPaid, undoPayment } from "./payments";

export const SETTLEMENT_CALLABLES: CallableImplementation[] = [markPaid, undoPayment];
