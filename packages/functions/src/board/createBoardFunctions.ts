import type { FunctionServices } from "../services";

// SLOT(day): the deployed functions of this feature, keyed by function name.
export function createBoardFunctions(_services: FunctionServices): Record<never, never> {
  return {};
}
