import { type HttpsFunction, type HttpsOptions, onRequest } from "firebase-functions/https";
import { findSharedBoard } from "../board/findSharedBoard";
import type { FunctionServices } from "../services";
import { createWebApp } from "./createWebApp";

// Each instance has its own board cache, so few instances with high concurrency bound the Firestore reads.
const WEB_OPTIONS: HttpsOptions = {
  invoker: "public",
  memory: "512MiB",
  concurrency: 500,
  maxInstances: 5,
  secrets: [],
};

export function createWebFunctions({ webDirectory, getWebUrl }: FunctionServices): { web: HttpsFunction } {
  return { web: onRequest(WEB_OPTIONS, createWebApp({ webDirectory, getWebUrl, findSharedBoard })) };
}
