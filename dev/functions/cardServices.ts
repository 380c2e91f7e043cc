import type { CardServices } from "@turncard/functions/cards/cardServices";

// SLOT(scan)
export function createDevelopmentCardServices(_bundleDirectory: string): CardServices {
  return {};
}
