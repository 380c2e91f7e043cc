import { onRequest } from "firebase-functions/https";
import { createMediaApp } from "../media/createMediaApp";
import type { FunctionServices } from "../services";

export function createCardFunctions(_services: FunctionServices): Record<string, unknown> {
  return { media: onRequest({ memory: "1GiB", concurrency: 8 }, createMediaApp()) };
}
