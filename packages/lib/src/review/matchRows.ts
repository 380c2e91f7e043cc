import { orderBy } from "es-toolkit";
import type { RoundPlayer } from "../scoring/round";
import type { ScorecardRow } from "../scoring/scorecardRows";
import type { CardReading, RowReading } from "./cardReading";
import { createRowDraft, type RowDrafts } from "./rowDrafts";

// Two golfers tie about a third of their holes, so this much agreement is rarely chance.
const MIN_EQUAL_SCORE_COUNT = 4;
const MIN_EQUAL_SCORE_FRACTION = 0.75;

/** Returns how many of `player`'s posted scores `candidate` repeats, or 0 when too few to identify the player. */
function countEqualScores(candidate: RowReading, player: RoundPlayer): number {
  const comparisons = candidate.interpretations[candidate.notation].cells.flatMap(({ strokes }, holeIndex) => {
    const postedScore = player.scores[holeIndex] ?? null;
    return strokes === null || postedScore === null ? [] : [strokes === postedScore];
  });
  const equalCount = comparisons.filter(Boolean).length;
  return equalCount >= Math.max(MIN_EQUAL_SCORE_COUNT, comparisons.length * MIN_EQUAL_SCORE_FRACTION) ? equalCount : 0;
}

/**
 * Proposes a candidate row for each player. Names are not read: a row that repeats a player's posted scores is theirs,
 * and the others, in roster order, get the remaining rows in card order, except spare ones.
 */
export function matchRows(reading: CardReading, scorecardRows: readonly ScorecardRow[]): RowDrafts {
  const players = scorecardRows.map(({ player }) => player);
  const candidates = reading.rows.map((row, index) => ({ row, index }));
  const unmatchedCandidates = new Set(candidates);
  const unmatchedPlayers = new Set(players);
  const drafts: RowDrafts = {};

  const pairs = players.flatMap((player) =>
    candidates.map((candidate) => ({ player, candidate, equalCount: countEqualScores(candidate.row, player) })),
  );
  for (const { player, candidate, equalCount } of orderBy(pairs, ["equalCount"], ["desc"])) {
    if (equalCount === 0 || !unmatchedPlayers.has(player) || !unmatchedCandidates.has(candidate)) continue;
    drafts[player.entryId] = createRowDraft(candidate.index);
    unmatchedPlayers.delete(player);
    unmatchedCandidates.delete(candidate);
  }

  const remainingCandidates = [...unmatchedCandidates].filter(({ row }) => !row.isSpare);
  [...unmatchedPlayers].forEach((player, index) => {
    drafts[player.entryId] = createRowDraft(remainingCandidates[index]?.index ?? null);
  });
  return drafts;
}
