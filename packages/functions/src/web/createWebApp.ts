import { hasOmittedCharacter, JOIN_CODE_LENGTH } from "@turncard/lib/join/joinCode";
import type { PublicBoard } from "@turncard/lib/web/publicBoard";
import { OUTING_PAGE_KINDS, type PageData } from "@turncard/lib/web/publicPages";
import { once } from "es-toolkit";
import express, { type ErrorRequestHandler, type Express, type Response } from "express";
import { error as logError } from "firebase-functions/logger";
import type { BoardState } from "../board/findSharedBoard";
import { type Content, createContent, sendContent } from "./content";
import { createPublicBoard } from "./createPublicBoard";
import { memoizeWithExpiry } from "./memoizeWithExpiry";
import { readWebBuild } from "./readWebBuild";
import { renderPage } from "./renderPage";
import type { WebServices } from "./webServices";

const BOARD_CACHE_LIFETIME_MS = 1000;
const SHARE_TOKEN_PATTERN = /^[0-9a-f]{24}$/;

const COMMON_HEADERS = {
  // Logos come from the media function, which can be on another origin.
  "Content-Security-Policy": "default-src 'self'; img-src *; base-uri 'self'",
  // The address is the only credential, so it is neither sent on nor indexed.
  "Referrer-Policy": "no-referrer",
  "X-Robots-Tag": "noindex",
  "X-Content-Type-Options": "nosniff",
};

interface WebAppOptions extends Pick<WebServices, "webDirectory" | "getWebUrl"> {
  findSharedBoard(shareToken: string): Promise<BoardState | null>;
}

interface BoardResponse {
  status: 200 | 404 | 503;
  board: PublicBoard | null;
  json: Content;
}

function createBoardResponse(status: BoardResponse["status"], board: PublicBoard | null = null): BoardResponse {
  return { status, board, json: createContent("json", JSON.stringify(board)) };
}

/** Serves the public pages, their files and the board that they poll. No route needs a sign-in. */
export function createWebApp({ webDirectory, getWebUrl, findSharedBoard }: WebAppOptions): Express {
  const getWebBuild = once(() => readWebBuild(webDirectory));

  const readBoard = memoizeWithExpiry(async (shareToken): Promise<BoardResponse> => {
    try {
      const state = SHARE_TOKEN_PATTERN.test(shareToken) ? await findSharedBoard(shareToken) : null;
      return state ? createBoardResponse(200, createPublicBoard(state)) : createBoardResponse(404);
    } catch (error) {
      logError("findSharedBoard failed", error);
      return createBoardResponse(503);
    }
  }, BOARD_CACHE_LIFETIME_MS);

  function sendPage(response: Response, page: PageData): void {
    sendContent(response, createContent("html", renderPage(getWebBuild().template, page, getWebUrl())));
  }

  function sendNotFoundPage(response: Response): void {
    sendPage(response.status(404), { kind: "notFound" });
  }

  const handleMalformedPath: ErrorRequestHandler = (error, _request, response, next) =>
    error instanceof URIError ? sendNotFoundPage(response) : next(error);

  const app = express().disable("x-powered-by");
  app.use((_request, response, next) => {
    response.set(COMMON_HEADERS);
    next();
  });

  app.get("/data/:shareToken", async (request, response) => {
    const { status, json } = await readBoard(request.params.shareToken);
    sendContent(response.status(status), json);
  });

  for (const kind of OUTING_PAGE_KINDS) {
    app.get(`/${kind}/:shareToken`, async ({ params: { shareToken } }, response) => {
      const { status, board } = await readBoard(shareToken);
      if (status === 404) sendNotFoundPage(response);
      else sendPage(response.status(status), { kind, shareToken, board });
    });
  }

  // The code is never looked up: this route has no rate limit, so it must not reveal which codes exist.
  app.get("/join/:code", (request, response) => {
    const code = request.params.code.toUpperCase();
    if (code.length !== JOIN_CODE_LENGTH || hasOmittedCharacter(code)) sendNotFoundPage(response);
    else sendPage(response, { kind: "join", code });
  });

  app.get("/assets/:fileName", (request, response) => {
    const asset = getWebBuild().assetByFileName.get(request.params.fileName);
    if (asset) sendContent(response, asset, "public, max-age=31536000, immutable");
    else sendNotFoundPage(response);
  });
  app.get("/icon.png", (_request, response) => sendContent(response, getWebBuild().icon, "public, max-age=86400"));

  app.use((_request, response) => sendNotFoundPage(response));
  app.use(handleMalformedPath);
  return app;
}
