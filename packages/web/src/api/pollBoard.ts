import type { PublicBoard } from "@turncard/lib/web/publicBoard";
import { BOARD_POLL_INTERVAL_MS } from "@turncard/lib/web/publicPages";

const REQUEST_TIMEOUT_MS = 10_000;

interface BoardListener {
  /** `board` is null when the outing no longer exists. */
  onBoard(board: PublicBoard | null): void;
  /** Called after every request. */
  onConnection(isConnected: boolean): void;
}

/** Requests `url` now and after each response or failure, until the returned function is called. */
export function pollBoard(url: string, { onBoard, onConnection }: BoardListener): () => void {
  let etag: string | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Resolves to undefined when the board is unchanged. */
  async function fetchBoard(): Promise<PublicBoard | null | undefined> {
    const response = await fetch(url, {
      cache: "no-store",
      headers: etag === null ? {} : { "If-None-Match": etag },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status === 304) return undefined;
    if (!response.ok && response.status !== 404) throw new Error(`GET ${url} returned status ${response.status}`);
    // The server's 404 has the body `null`. A proxy's or captive portal's page fails to parse.
    const board: PublicBoard | null = await response.json();
    etag = response.headers.get("ETag");
    return board;
  }

  async function runPoll(): Promise<void> {
    const [result] = await Promise.allSettled([fetchBoard()]);
    if (isStopped) return;
    if (result.status === "fulfilled" && result.value !== undefined) onBoard(result.value);
    onConnection(result.status === "fulfilled");
    timer = setTimeout(runPoll, BOARD_POLL_INTERVAL_MS);
  }

  void runPoll();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
