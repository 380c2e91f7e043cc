import { getWebDirectory, type WebServices } from "@turncard/functions/web/webServices";
import { getFunctionsUrl } from "../backend/addresses";
import { APP_PORT, FUNCTIONS_URL } from "../backend/environment";

export const WEB_URL = `${FUNCTIONS_URL}/web`;

export function createDevelopmentWebServices(bundleDirectory: string): WebServices {
  return {
    webDirectory: getWebDirectory(bundleDirectory),
    getWebUrl: () => WEB_URL,
    // A phone reaches the emulator by this computer's network address, so any host name is accepted.
    isFunctionsUrl: (url) => url === getFunctionsUrl(new URL(url).hostname, APP_PORT),
  };
}
