import { mapValues } from "es-toolkit";
import { matchRows } from "../review/matchRows";
import { type RowReview, reviewCard } from "../review/reviewCard";
import type { RowDraft } from "../review/rowDrafts";
import type { ScoreValue } from "../schema/score";
import { getPlayOrder } from "../scoring/holes";
import { buildCardReading, type RowFixture } from "./buildCardReading";
import { buildRound, type RoundOverrides } from "./buildRound";

export interface ReviewFixture extends RowFixture {
  /** From hole 1. */
  postedScores?: ScoreValue[];
  draft?: Partial<RowDraft>;
}

/** Reviews a card of par fours for tests. Each key of `players` is an entry id and a name. */
export function buildReview(
  players: Record<string, ReviewFixture>,
  { startHole = 1, ...roundOverrides }: RoundOverrides & { startHole?: number } = {},
): RowReview[] {
  const round = buildRound(
    mapValues(players, ({ postedScores = [] }) => postedScores),
    roundOverrides,
  );
  const scorecardRows = round.players.map((player) => ({ player, entryIds: [player.entryId] }));
  const reading = buildCardReading(Object.values(players));
  const drafts = mapValues(matchRows(reading, scorecardRows), (draft, entryId) => ({
    ...draft,
    ...players[entryId]?.draft,
  }));
  return reviewCard({ reading, drafts, scorecardRows, playOrder: getPlayOrder(round.holes, startHole) });
}
