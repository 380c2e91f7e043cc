import type { FunctionServices } from "../services";

// SLOT(scan): the deployed functions of this feature, keyed by function name.
export function createCardFunctions(_services: FunctionServices): Record<never, never> {
  return {};
}
