import { type Entry, sortByRosterOrder } from "@turncard/lib/schema/entry";
import type { Group } from "@turncard/lib/schema/group";
import type { Outing } from "@turncard/lib/schema/outing";
import type { ScoreDocument } from "@turncard/lib/schema/score";
import { computeFoursomeProgress, type FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { createRound, getRoundPhase, type Round, type RoundPhase } from "@turncard/lib/scoring/round";
import { computeLeaderboard, type Leaderboard } from "@turncard/lib/scoring/standings";
import { resolveScores, type ScoresByEntryId } from "@turncard/lib/sync/resolveScores";
import { applyQueuedScores } from "@turncard/lib/sync/scoreChanges";
import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { shallow } from "zustand/shallow";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { selectWrites } from "./selectWrites";

/** An outing's documents and everything derived from them, including this phone's unsent scores. */
export interface OutingState {
  outing: Outing;
  group: Group;
  /** In roster order. */
  entries: Entry[];
  /** Without this phone's unsent scores. */
  syncedScores: ScoresByEntryId;
  scores: ScoresByEntryId;
  round: Round;
  phase: RoundPhase;
  leaderboard: Leaderboard;
  foursomes: FoursomeProgress[];
  /** Undefined when the user is not playing. */
  ownEntry: Entry | undefined;
  isCaptain: boolean;
}

interface OutingInputs {
  userId: string;
  outing: Outing;
  group: Group;
  entries: readonly Entry[];
  scoreDocuments: readonly ScoreDocument[];
  writes: readonly QueuedWrite[];
}

const lastResultByOuting = new WeakMap<Outing, { inputs: OutingInputs; state: OutingState }>();

function computeOutingState({ userId, outing, group, entries, scoreDocuments, writes }: OutingInputs): OutingState {
  const syncedScores = resolveScores(scoreDocuments);
  // A finished outing accepts no scores, so unsent ones must not change its final board.
  const scoreWrites = outing.status === "open" ? selectWrites(writes, scoreWrite, outing.id) : [];
  const scores = applyQueuedScores(syncedScores, scoreWrites, userId);
  const round = createRound(outing, entries, scores);
  return {
    outing,
    group,
    entries: sortByRosterOrder(entries),
    syncedScores,
    scores,
    round,
    phase: getRoundPhase(round),
    leaderboard: computeLeaderboard(round),
    foursomes: computeFoursomeProgress(round),
    ownEntry: entries.find((entry) => entry.userId === userId),
    isCaptain: group.captainIds.includes(userId),
  };
}

/** Returns the state for `inputs`, computed once however many mounted screens ask for it. */
export function getOutingState(inputs: OutingInputs): OutingState {
  const lastResult = lastResultByOuting.get(inputs.outing);
  if (lastResult && shallow(lastResult.inputs, inputs)) return lastResult.state;
  const state = computeOutingState(inputs);
  lastResultByOuting.set(inputs.outing, { inputs, state });
  return state;
}

/** Mirrors the security rules: anyone in the foursome, and any captain, while the outing is open. */
export function canScoreFoursome({ outing, ownEntry, isCaptain }: OutingState, foursome: number): boolean {
  return outing.status === "open" && (isCaptain || ownEntry?.foursome === foursome);
}

/** Returns `requestedFoursome` when the user may score it; otherwise their own, or a non-playing captain's first. */
export function findScorableFoursome(state: OutingState, requestedFoursome?: number): FoursomeProgress | undefined {
  const scorableFoursomes = state.foursomes.filter(({ foursome }) => canScoreFoursome(state, foursome));
  const findFoursome = (number: number | undefined) => scorableFoursomes.find(({ foursome }) => foursome === number);
  return findFoursome(requestedFoursome) ?? findFoursome(state.ownEntry?.foursome) ?? scorableFoursomes[0];
}
