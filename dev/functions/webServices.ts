import type { WebServices } from "@turncard/functions/web/webServices";

// SLOT(web)
export function createDevelopmentWebServices(_bundleDirectory: string): WebServices {
  return {};
}
