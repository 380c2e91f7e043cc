import { createAuthFunctions } from "./auth/createAuthFunctions";
import { createBoardFunctions } from "./board/createBoardFunctions";
import { dispatchRequest } from "./callables/dispatchRequest";
import { getCallerId, serveCallable } from "./callables/serveCallable";
import { createCardFunctions } from "./cards/createCardFunctions";
import type { FunctionServices } from "./services";
import { createSettlementFunctions } from "./settlement/createSettlementFunctions";
import { createWebFunctions } from "./web/createWebFunctions";

type FunctionName =
  "api" | "requestCode" | "verifyCode" | "readCard" | "media" | "web" | "onScoreWritten" | "onSettingsWritten";

/** Returns every deployed function, keyed by its name. The default Firebase app must be initialised. */
export function createFunctions(services: FunctionServices): Record<FunctionName, unknown> {
  return {
    api: serveCallable({ memory: "512MiB" }, (request) =>
      dispatchRequest(request.data, { userId: getCallerId(request), services }),
    ),
    ...createAuthFunctions(services),
    ...createBoardFunctions(services),
    ...createCardFunctions(services),
    ...createSettlementFunctions(),
    ...createWebFunctions(services),
  };
}
