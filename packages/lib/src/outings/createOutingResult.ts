import type { Entry } from "../schema/entry";
import type { Outing } from "../schema/outing";
import type { OutingResult, PlayerResult } from "../schema/outingResult";
import { computePlayerTotals } from "../scoring/playerTotals";
import type { Round } from "../scoring/round";

function computePlayerResults(entries: readonly Entry[], round: Round): PlayerResult[] {
  const memberIdByEntryId = new Map(entries.map((entry) => [entry.id, entry.memberId]));
  return round.players.flatMap((player) => {
    const memberId = memberIdByEntryId.get(player.entryId);
    const totals = computePlayerTotals(player, round);
    if (!memberId || !totals) return [];
    return {
      entryId: player.entryId,
      memberId,
      name: player.name,
      grossStrokes: totals.gross,
      grossToPar: totals.grossToPar,
      netToPar: totals.netToPar,
      thru: totals.thru,
      isComplete: totals.thru === round.holes.length,
      isWithdrawn: player.isWithdrawn,
    };
  });
}

/** Returns the totals of a finished outing. `round` is created from `outing` and `entries`. */
export function createOutingResult(outing: Outing, entries: readonly Entry[], round: Round): OutingResult {
  const players = outing.format === "scramble" ? [] : computePlayerResults(entries, round);
  return {
    id: outing.id,
    groupId: outing.groupId,
    outingName: outing.name,
    date: outing.date,
    outingCreatedAt: outing.createdAt,
    course: outing.course,
    holeRange: outing.holeRange,
    countedHoleCount: round.holes.length - outing.ignoredHoles.length,
    format: outing.format,
    isSim: outing.isSim,
    memberIds: players.map((player) => player.memberId),
    players,
  };
}
