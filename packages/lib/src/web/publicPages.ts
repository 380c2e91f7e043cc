import type { PublicBoard } from "./publicBoard";

export const OUTING_PAGE_KINDS = ["board", "tv", "sponsors"] as const;
export type OutingPageKind = (typeof OUTING_PAGE_KINDS)[number];

export const OUTING_PAGE_NAMES: Record<OutingPageKind, string> = {
  board: "Leaderboard",
  tv: "Clubhouse TV",
  sponsors: "Sponsors",
};

export interface OutingPageData {
  kind: OutingPageKind;
  shareToken: string;
  /** Null when the server could not read it. The page then polls until it can. */
  board: PublicBoard | null;
}

/** The JSON that the server embeds in each page, in the element `PAGE_DATA_ELEMENT_ID`. */
export type PageData = OutingPageData | { kind: "join"; code: string } | { kind: "notFound" };

export const PAGE_DATA_ELEMENT_ID = "page-data";

export const BOARD_POLL_INTERVAL_MS = 2000;

/** Returns the path, relative to the base address, of an outing's page or of its `PublicBoard` ("data"). */
export function getOutingPath(kind: OutingPageKind | "data", shareToken: string): string {
  return `${kind}/${shareToken}`;
}

export function buildPublicLink(webUrl: string, kind: OutingPageKind | "data", shareToken: string): string {
  return `${webUrl}/${getOutingPath(kind, shareToken)}`;
}
