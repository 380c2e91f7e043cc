import { requestCodeCallable, verifyCodeCallable } from "@turncard/lib/callables/auth";
import type { CallableRequest } from "firebase-functions/https";
import { parseRequest } from "../callables/implementCallable";
import { type DeployedCallable, serveCallable } from "../callables/serveCallable";
import type { FunctionServices } from "../services";
import { requestCode } from "./requestCode";
import { verifyCode } from "./verifyCode";

/** Google's front end appends the caller's address to `X-Forwarded-For`; earlier items are the caller's own text. */
function getClientAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.header("x-forwarded-for")?.split(",").at(-1)?.trim() ?? "direct";
}

/** The only callables that need no sign-in. */
export function createAuthFunctions({
  mailer,
}: FunctionServices): Record<"requestCode" | "verifyCode", DeployedCallable> {
  return {
    requestCode: serveCallable({}, async (request) => {
      const signUp = parseRequest(requestCodeCallable.requestSchema, request.data);
      await requestCode(signUp, getClientAddress(request), mailer);
      return null;
    }),
    verifyCode: serveCallable({}, async (request) => {
      const { email, code } = parseRequest(verifyCodeCallable.requestSchema, request.data);
      return { customToken: await verifyCode(email, code) };
    }),
  };
}
