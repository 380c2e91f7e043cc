import { createSmtpMailer } from "@turncard/functions/auth/mailer";
import type { FunctionServices } from "@turncard/functions/services";
import { LOOPBACK_HOST } from "../backend/addresses";
import { getPort } from "../backend/environment";
import { createDevelopmentAlertServices } from "./alertServices";
import { createDevelopmentCardServices } from "./cardServices";
import { createDevelopmentWebServices } from "./webServices";

/** `bundleDirectory` is the output of `bundleFunctions`, which holds the reader's model and the web pages. */
export function createDevelopmentServices(bundleDirectory: string): FunctionServices {
  return {
    mailer: createSmtpMailer(() => ({
      url: `smtp://${LOOPBACK_HOST}:${getPort("smtp")}`,
      from: "Turncard <codes@turncard.test>",
    })),
    ...createDevelopmentAlertServices(),
    ...createDevelopmentCardServices(bundleDirectory),
    ...createDevelopmentWebServices(bundleDirectory),
  };
}
