import type { CallableImplementation } from "../callables/implementCallable";
import { setCaptain } from "./setCaptain";

export const GROUP_CALLABLES: CallableImplementation[] = [setCaptain];
