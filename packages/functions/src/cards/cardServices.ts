export type CardServices = Record<never, never>; // SLOT(scan)

export function createProductionCardServices(_bundleDirectory: string): CardServices {
  return {};
}
