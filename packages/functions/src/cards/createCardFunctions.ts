import { CARD_READ_TIMEOUT_MS } from "@turncard/lib/schema/cardPhoto";
import { type CallableOptions, onRequest } from "firebase-functions/https";
import { getCallerId, serveCallable } from "../callables/serveCallable";
import { createMediaApp } from "../media/createMediaApp";
import type { FunctionServices } from "../services";
import { readCard } from "./readCard";

// A read occupies one CPU for seconds, so simultaneous reads get an instance each.
const READER_OPTIONS: CallableOptions = { memory: "2GiB", concurrency: 1, timeoutSeconds: CARD_READ_TIMEOUT_MS / 1000 };

export function createCardFunctions(services: FunctionServices): Record<"readCard" | "media", unknown> {
  return {
    readCard: serveCallable(READER_OPTIONS, (request) =>
      readCard.handleRequest(request.data, { userId: getCallerId(request), services }),
    ),
    media: onRequest({ memory: "1GiB", concurrency: 16 }, createMediaApp()),
  };
}
