import type { AlertServices } from "./alerts/alertServices";
import type { Mailer } from "./auth/mailer";
import type { CardServices } from "./cards/cardServices";
import type { WebServices } from "./web/webServices";

/** What an entry point passes to `createFunctions`. */
export interface FunctionServices extends AlertServices, CardServices, WebServices {
  mailer: Mailer;
}
