import { RequestError } from "@turncard/lib/errors/RequestError";
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from "firebase-functions/https";

export type DeployedCallable = CallableFunction<unknown, Promise<unknown>>;

export function getCallerId(request: CallableRequest<unknown>): string {
  if (!request.auth) throw new RequestError("signedOut", "request has no auth token");
  return request.auth.uid;
}

/** Deploys `handler` as a callable function that sends a `RequestError`'s code in `details`. */
export function serveCallable(
  options: CallableOptions,
  handler: (request: CallableRequest<unknown>) => Promise<unknown>,
): DeployedCallable {
  return onCall(options, async (request) => {
    try {
      return await handler(request);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      throw new HttpsError("failed-precondition", error.message, { code: error.code });
    }
  });
}
