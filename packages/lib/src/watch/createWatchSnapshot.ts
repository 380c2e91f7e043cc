import type { Outing } from "../schema/outing";
import type { FoursomeProgress } from "../scoring/foursomes";
import { getScore } from "../scoring/round";
import { getScorecardRows } from "../scoring/scorecardRows";
import type { Leaderboard, Standing } from "../scoring/standings";
import type { ScoresByEntryId } from "../sync/resolveScores";
import type { ScoreChange } from "../sync/scoreChanges";
import type { QueuedWrite } from "../sync/writeQueue";
import { EMPTY_VALUE } from "../text/scores";
import { createNameShortener } from "../text/shortNames";
import { formatStandingScore } from "../text/standings";
import type { WatchSnapshot } from "./protocol";

/** As many rows as fit a round 192-point face. */
const STANDING_COUNT = 4;

export interface SnapshotInputs {
  userId: string;
  ownEntryId: string;
  outing: Outing;
  foursomes: readonly FoursomeProgress[];
  leaderboard: Leaderboard;
  syncedScores: ScoresByEntryId;
  scoreWrites: readonly QueuedWrite<ScoreChange>[];
}

function selectStandings(standings: readonly Standing[], ownEntryId: string): WatchSnapshot["standings"] {
  const ownIndex = standings.findIndex(({ entryIds }) => entryIds.includes(ownEntryId));
  const leaderCount = ownIndex < STANDING_COUNT ? STANDING_COUNT : STANDING_COUNT - 1;
  const shortenName = createNameShortener(standings.map(({ name }) => name));
  return standings
    .filter((_, index) => index < leaderCount || index === ownIndex)
    .map((standing) => ({
      id: standing.id,
      position: standing.position ?? EMPTY_VALUE,
      name: standing.entryIds.length > 1 ? standing.name : shortenName(standing.name),
      scoreText: formatStandingScore(standing),
      isUnderPar: standing.points === null && (standing.toPar ?? 0) < 0,
      isOwn: standing === standings[ownIndex],
    }));
}

/** Returns what the watch shows, or null when the user has no card to score. */
export function createWatchSnapshot({
  userId,
  ownEntryId,
  outing,
  foursomes,
  leaderboard,
  syncedScores,
  scoreWrites,
}: SnapshotInputs): WatchSnapshot | null {
  const foursome = foursomes.find(({ players }) => players.some(({ entryId }) => entryId === ownEntryId));
  const row =
    foursome && getScorecardRows(foursome, outing.format).find(({ entryIds }) => entryIds.includes(ownEntryId));
  if (!row) return null;

  const rejectedWrite = scoreWrites
    .filter(({ state, payload }) => state === "rejected" && payload.source === "watch")
    .pop();
  return {
    userId,
    outingId: outing.id,
    isSim: outing.isSim,
    isFinished: outing.status === "finished",
    entryIds: row.entryIds,
    holes: foursome.playOrder.map((hole) => ({
      number: hole.number,
      par: hole.par,
      score: getScore(row.player, hole),
      updatedAt: syncedScores.get(ownEntryId)?.[hole.number - 1]?.updatedAt ?? 0,
    })),
    standings: selectStandings(leaderboard.net, ownEntryId),
    rejection: rejectedWrite?.rejectionCode
      ? { hole: rejectedWrite.payload.hole, code: rejectedWrite.rejectionCode }
      : null,
  };
}
