export type WebServices = Record<never, never>; // SLOT(web)

export function createProductionWebServices(_bundleDirectory: string): WebServices {
  return {};
}
