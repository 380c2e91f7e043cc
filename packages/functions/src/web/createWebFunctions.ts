import type { FunctionServices } from "../services";

// SLOT(web): the deployed functions of this feature, keyed by function name.
export function createWebFunctions(_services: FunctionServices): Record<never, never> {
  return {};
}
