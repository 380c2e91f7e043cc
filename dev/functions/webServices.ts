import { getWebDirectory, type WebServices } from "@turncard/functions/web/webServices";
import { FUNCTIONS_URL } from "../backend/environment";

export const WEB_URL = `${FUNCTIONS_URL}/web`;

export function createDevelopmentWebServices(bundleDirectory: string): WebServices {
  return { webDirectory: getWebDirectory(bundleDirectory), getWebUrl: () => WEB_URL };
}
