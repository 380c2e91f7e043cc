import path from "node:path";
import { defineString } from "firebase-functions/params";

export interface WebServices {
  /** The output of the `@turncard/web` build. */
  webDirectory: string;
  /** Returns the base address of the public pages, including any path prefix. Call it only while handling a request. */
  getWebUrl(): string;
}

export function getWebDirectory(bundleDirectory: string): string {
  return path.join(bundleDirectory, "web");
}

export function createProductionWebServices(bundleDirectory: string): WebServices {
  const webUrl = defineString("WEB_URL", {
    description: "The base address of the public pages, equal to the app's EXPO_PUBLIC_WEB_URL",
  });
  return { webDirectory: getWebDirectory(bundleDirectory), getWebUrl: () => webUrl.value() };
}
