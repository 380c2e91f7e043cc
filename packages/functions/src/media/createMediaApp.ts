import type { ErrorCode } from "@turncard/lib/errors/errorMessages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { cardMediaKeySchema, logoMediaKeySchema, type MediaKey } from "@turncard/lib/schema/media";
import express, { type Express, type NextFunction, type Request, type Response } from "express";
import { getAuth } from "firebase-admin/auth";
import { error as logError } from "firebase-functions/logger";
import { readGroup, requireMember } from "../access/roles";
import { parseRequest } from "../callables/implementCallable";
import { readOuting } from "../outings/outingDocuments";
import { readImage, storeImage } from "./imageStorage";

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  signedOut: 401,
  notMember: 403,
  notParticipant: 403,
  notAllowed: 403,
  notFound: 404,
  photoTooLarge: 413,
  tooManyUploads: 429,
};

async function verifyCaller(request: Request): Promise<string> {
  const idToken = request.header("authorization")?.replace("Bearer ", "") ?? "";
  try {
    return (await getAuth().verifyIdToken(idToken)).uid;
  } catch (error) {
    throw new RequestError("signedOut", "the Authorization header has no valid ID token", { cause: error });
  }
}

async function handleUpload(key: MediaKey, request: Request, response: Response): Promise<void> {
  const userId = await verifyCaller(request);
  // The Functions runtime parses the body first, and leaves an image's as a Buffer.
  if (!Buffer.isBuffer(request.body)) throw new RequestError("photoCorrupt", "request body is not binary");
  await storeImage(key, request.body, userId);
  response.status(204).end();
}

function handleError(error: unknown, _request: Request, response: Response, _next: NextFunction): void {
  if (error instanceof RequestError) {
    response
      .status(STATUS_BY_ERROR_CODE[error.code] ?? 400)
      .type("text")
      .send(error.code);
  } else {
    logError("media request failed", error);
    response.status(500).type("text").send("unexpected");
  }
}

/** Serves `PUT` and `GET` for card photos and sponsor logos. The body of a refusal is its error code. */
export function createMediaApp(): Express {
  const app = express().disable("x-powered-by");

  app
    .route("/cards/:outingId/:id")
    .put((request, response) =>
      handleUpload(parseRequest(cardMediaKeySchema, { kind: "card", ...request.params }), request, response),
    )
    .get(async (request, response) => {
      const key = parseRequest(cardMediaKeySchema, { kind: "card", ...request.params });
      const userId = await verifyCaller(request);
      const { groupId } = await readOuting(key.outingId);
      requireMember(await readGroup(groupId), userId);
      const bytes = await readImage(key);
      response.type("jpeg").set("Cache-Control", "private, no-store").send(bytes);
    });

  app
    .route("/logos/:id")
    .put((request, response) =>
      handleUpload(parseRequest(logoMediaKeySchema, { kind: "logo", ...request.params }), request, response),
    )
    .get(async (request, response) => {
      const bytes = await readImage(parseRequest(logoMediaKeySchema, { kind: "logo", ...request.params }));
      response.type("png").set("Cache-Control", "public, max-age=86400, immutable").send(bytes);
    });

  return app.use(handleError);
}
