import { getServerTimeCallable } from "@turncard/lib/callables/clock";
import { implementCallable } from "../callables/implementCallable";

export const getServerTime = implementCallable(getServerTimeCallable, async () => ({ serverTime: Date.now() }));
