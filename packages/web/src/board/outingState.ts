import { computeFoursomeProgress, type FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { getRoundPhase, type Round, type RoundPhase } from "@turncard/lib/scoring/round";
import { computeLeaderboard, type Leaderboard } from "@turncard/lib/scoring/standings";
import { createPublicRound, type PublicBoard } from "@turncard/lib/web/publicBoard";

/** A public board and everything that the pages derive from it. */
export interface OutingState {
  shareToken: string;
  board: PublicBoard;
  isConnected: boolean;
  round: Round;
  phase: RoundPhase;
  leaderboard: Leaderboard;
  foursomes: FoursomeProgress[];
}

export function computeOutingState(inputs: Pick<OutingState, "shareToken" | "board" | "isConnected">): OutingState {
  const round = createPublicRound(inputs.board);
  return {
    ...inputs,
    round,
    phase: getRoundPhase(round),
    leaderboard: computeLeaderboard(round),
    foursomes: computeFoursomeProgress(round),
  };
}
