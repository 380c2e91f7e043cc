import {
  API_FUNCTION_NAME,
  type CallableDefinition,
  type CallableRequest,
  type CallableResponse,
} from "@turncard/lib/callables/defineCallable";
import { httpsCallable } from "firebase/functions";
import type { FirebaseClient } from "./firebaseClient";
import { toRequestError } from "./toRequestError";

const DEFAULT_TIMEOUT_MS = 30_000;

/** Calls a server operation. Rejects with a `RequestError`. */
export async function callFunction<Definition extends CallableDefinition>(
  { functions }: FirebaseClient,
  { name, isStandalone, timeoutMs = DEFAULT_TIMEOUT_MS, responseSchema }: Definition,
  request: CallableRequest<Definition>,
): Promise<CallableResponse<Definition>> {
  const sendRequest = httpsCallable(functions, isStandalone ? name : API_FUNCTION_NAME, { timeout: timeoutMs });
  try {
    const { data } = await sendRequest(isStandalone ? request : { name, request });
    return responseSchema.parse(data) as CallableResponse<Definition>;
  } catch (error) {
    throw toRequestError(error);
  }
}
