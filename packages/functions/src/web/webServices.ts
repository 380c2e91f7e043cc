import path from "node:path";
import { trimEnd } from "es-toolkit";
import { defineString } from "firebase-functions/params";

/** The methods read deployment parameters, which have values only while a request is handled. */
export interface WebServices {
  /** The output of the `@turncard/web` build. */
  webDirectory: string;
  /** Returns the base address of the public pages, with any path prefix and no trailing slash. */
  getWebUrl(): string;
  /** Returns whether `url` is the base address of these functions. */
  isFunctionsUrl(url: string): boolean;
}

export function getWebDirectory(bundleDirectory: string): string {
  return path.join(bundleDirectory, "web");
}

function defineUrlParameter(name: string): () => string {
  const parameter = defineString(name, {
    description: `The value of the app's EXPO_PUBLIC_${name}`,
    input: { text: { validationRegex: /^https:\/\/\S+$/, validationErrorMessage: `${name} must start with https://` } },
  });
  return () => trimEnd(parameter.value(), "/");
}

export function createProductionWebServices(bundleDirectory: string): WebServices {
  const getFunctionsUrl = defineUrlParameter("FUNCTIONS_URL");
  return {
    webDirectory: getWebDirectory(bundleDirectory),
    getWebUrl: defineUrlParameter("WEB_URL"),
    isFunctionsUrl: (url) => url === getFunctionsUrl(),
  };
}
