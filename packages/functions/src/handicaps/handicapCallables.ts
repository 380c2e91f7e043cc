import type { CallableImplementation } from "../callables/implementCallable";
import { seedHandicap } from "./seedHandicap";

export const HANDICAP_CALLABLES: CallableImplementation[] = [seedHandicap];
