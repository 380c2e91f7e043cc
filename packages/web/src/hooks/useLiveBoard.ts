import type { PublicBoard } from "@turncard/lib/web/publicBoard";
import { getOutingPath, type OutingPageData } from "@turncard/lib/web/publicPages";
import { useEffect, useState } from "react";
import { pollBoard } from "../api/pollBoard";
import { useIsPageVisible } from "./useIsPageVisible";

interface LiveBoard {
  /** The last board received. Undefined until there is one, and null when the outing no longer exists. */
  board: PublicBoard | null | undefined;
  isConnected: boolean;
}

/** Starts from the board embedded in the page, and polls while the tab is visible. */
export function useLiveBoard({ shareToken, board: initialBoard }: OutingPageData): LiveBoard {
  const [board, setBoard] = useState<LiveBoard["board"]>(initialBoard ?? undefined);
  const [isConnected, setIsConnected] = useState(true);
  const isPageVisible = useIsPageVisible();

  useEffect(() => {
    if (!isPageVisible) return;
    return pollBoard(getOutingPath("data", shareToken), { onBoard: setBoard, onConnection: setIsConnected });
  }, [isPageVisible, shareToken]);

  return { board, isConnected };
}
