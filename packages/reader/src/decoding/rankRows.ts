import { getHoles } from "@turncard/lib/scoring/holes";
import { getStrokesReceived } from "@turncard/lib/scoring/strokes";
import { range } from "es-toolkit";
import type { Course } from "../course";
import { classifyRow, type RowClassification } from "./classifyRow";
import { findMode } from "./distribution";
import { isPrintedRow } from "./isPrintedRow";
import type { NineObservation } from "./observations";
import { getScoreLikelihoods, NO_SCORE } from "./scoreModel";

export interface RankedRow extends Pick<RowClassification, "notation"> {
  /** The row's index in the input, which is its position on the card. */
  rowIndex: number;
  /** The probability that the row holds scores in `notation`. No score of the row is surer than this. */
  probability: number;
  isSpare: boolean;
}

interface Candidate extends RowClassification {
  rowIndex: number;
  strokesByHoleNumber: Map<number, number>;
}

interface WeightedCandidate extends Candidate {
  weight: number;
}

const MAX_SPARE_ROW_COUNT = 6;
const MIN_LEGIBLE_CELL_COUNT = 0.7;
/** When the card has fewer players than the outing, a stray row must not be ordered among theirs. */
const MIN_RELATIVE_PLAYER_WEIGHT = 0.06;
/** One person keeps a card, so small numbers beside a clear row of strokes are usually putts or points. */
const MIXED_NOTATION_WEIGHT = 0.3;
const NET_ROW_WEIGHT = 0.2;
const MIN_NET_MATCH_RATE = 0.85;
const MIN_COMPARED_HOLE_COUNT = 8;
const PLAYING_HANDICAPS = range(1, 55);

function createCandidate(nines: NineObservation[], rowIndex: number): Candidate {
  const classification = classifyRow(nines);
  const entries = nines
    .flatMap(({ holes }) => holes)
    .map((hole) => [hole.holeNumber, findMode(getScoreLikelihoods(hole, classification.notation))] as const)
    .filter(([, strokes]) => strokes !== NO_SCORE);
  return { ...classification, rowIndex, strokesByHoleNumber: new Map(entries) };
}

/** Returns whether some playing handicap turns the scores of `gross` into those of `net`. */
function isNetOf(net: Candidate, gross: Candidate, course: Course): boolean {
  const differences = getHoles({ pars: [...course.pars], strokeIndexes: [...course.strokeIndexes] }, "all").flatMap(
    (hole) => {
      const grossStrokes = gross.strokesByHoleNumber.get(hole.number);
      const netStrokes = net.strokesByHoleNumber.get(hole.number);
      return grossStrokes && netStrokes ? [{ hole, strokes: grossStrokes - netStrokes }] : [];
    },
  );
  const countMatches = (playingHandicap: number) =>
    differences.filter(({ hole, strokes }) => strokes === getStrokesReceived(playingHandicap, hole, course.pars.length))
      .length;
  const matchCount = Math.max(...PLAYING_HANDICAPS.map(countMatches));
  return matchCount >= Math.max(MIN_COMPARED_HOLE_COUNT, MIN_NET_MATCH_RATE * differences.length, countMatches(0) + 2);
}

function isClearStrokesRow({ notation, scoreRowProbability, legibleCellCount }: Candidate): boolean {
  return notation === "strokes" && scoreRowProbability > 0.98 && legibleCellCount >= MIN_COMPARED_HOLE_COUNT;
}

function weighCandidate(candidate: Candidate, candidates: Candidate[], course: Course): number {
  const isMixed = candidate.notation === "toPar" && candidates.some(isClearStrokesRow);
  const isNet = candidates.some((other) => isNetOf(candidate, other, course));
  const ownWeight = candidate.scoreRowProbability * candidate.legibleCellCount ** 2;
  return ownWeight * (isMixed ? MIXED_NOTATION_WEIGHT : 1) * (isNet ? NET_ROW_WEIGHT : 1);
}

/** A row that only half resembles scores is still a player's when no spare row could be. */
function getSelectionProbability(player: WeightedCandidate, rival: WeightedCandidate | undefined): number {
  const getOdds = ({ weight, scoreRowProbability }: WeightedCandidate) =>
    weight / Math.max(0.05, 1 - scoreRowProbability);
  return rival ? Math.max(player.scoreRowProbability, getOdds(player) / (getOdds(player) + getOdds(rival))) : 1;
}

/** Returns up to `playerCount` likely score rows in the card's order, then the spare rows, most likely first. */
export function rankRows(rows: NineObservation[][], course: Course, playerCount: number): RankedRow[] {
  const candidates = rows
    .flatMap((nines, rowIndex) => (isPrintedRow(nines) ? [] : [createCandidate(nines, rowIndex)]))
    .filter(
      ({ legibleCellCount, strokesByHoleNumber }) =>
        legibleCellCount > MIN_LEGIBLE_CELL_COUNT && strokesByHoleNumber.size > 0,
    );
  const ranked = candidates
    .map((candidate) => ({ ...candidate, weight: weighCandidate(candidate, candidates, course) }))
    .sort((first, second) => second.weight - first.weight);
  const minPlayerWeight = MIN_RELATIVE_PLAYER_WEIGHT * (ranked[0]?.weight ?? 0);
  const players = ranked
    .slice(0, playerCount)
    .filter(({ weight }) => weight >= minPlayerWeight)
    .sort((first, second) => first.rowIndex - second.rowIndex);
  const spares = ranked.slice(players.length, playerCount + MAX_SPARE_ROW_COUNT);
  return [
    ...players.map((player) => ({
      rowIndex: player.rowIndex,
      notation: player.notation,
      probability: player.notationProbability * getSelectionProbability(player, spares[0]),
      isSpare: false,
    })),
    // A spare row is used only once the user has said that it holds a player's scores.
    ...spares.map(({ rowIndex, notation, notationProbability }) => ({
      rowIndex,
      notation,
      probability: notationProbability,
      isSpare: true,
    })),
  ];
}
