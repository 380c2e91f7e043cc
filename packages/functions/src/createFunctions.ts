import type { CallableOptions } from "firebase-functions/https";
import { createAuthFunctions } from "./auth/createAuthFunctions";
import { createBoardFunctions } from "./board/createBoardFunctions";
import { dispatchRequest } from "./callables/dispatchRequest";
import { getCallerId, serveCallable } from "./callables/serveCallable";
import { createCardFunctions } from "./cards/createCardFunctions";
import type { FunctionServices } from "./services";
import { createSettlementFunctions } from "./settlement/createSettlementFunctions";
import { createWebFunctions } from "./web/createWebFunctions";

const API_OPTIONS: CallableOptions = {
  memory: "1GiB",
  // Above the largest field, so that an outing's simultaneous joins can share one instance's mutex.
  concurrency: 300,
  // A claim or an account deletion rewrites each of a member's outings, which can outlast the default of 60 seconds.
  timeoutSeconds: 540,
};

type FunctionName =
  "api" | "requestCode" | "verifyCode" | "readCard" | "media" | "web" | "onScoreWritten" | "onSettingsWritten";

/** Returns every deployed function, keyed by its name. The default Firebase app must be initialised. */
export function createFunctions(services: FunctionServices): Record<FunctionName, unknown> {
  return {
    api: serveCallable(API_OPTIONS, (request) =>
      dispatchRequest(request.data, { userId: getCallerId(request), services }),
    ),
    ...createAuthFunctions(services),
    ...createBoardFunctions(services),
    ...createCardFunctions(services),
    ...createSettlementFunctions(),
    ...createWebFunctions(services),
  };
}
