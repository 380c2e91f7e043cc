import { sumBy } from "es-toolkit";
import { getPositionByValue } from "../scoring/positions";
import type { RoundPlayer } from "../scoring/round";
import { formatMoney } from "../text/money";
import { joinDetails } from "../text/phrases";
import { formatToPar } from "../text/scores";
import { type Contest, getEntryIds, getHoleValue, type HoleValues, isHoleDecided, joinNames } from "./contest";
import type { BalanceItem, GameResult } from "./gameResult";

export interface PotShare {
  entryId: string;
  /** A positive integer. */
  weight: number;
  label: string;
}

/**
 * Takes `stakeCents` from every player and splits the pot in proportion to `shares`. Odd cents go by largest
 * remainder, ties in the order of `shares`. With no shares, nobody pays.
 */
export function splitPot({ players }: Contest, stakeCents: number, shares: readonly PotShare[]): BalanceItem[] {
  if (shares.length === 0) return [];
  const potCents = stakeCents * players.length;
  const totalWeight = sumBy(shares, (share) => share.weight);
  const getWholeCents = (share: PotShare): number => Math.floor((potCents * share.weight) / totalWeight);
  const getRemainder = (share: PotShare): number => (potCents * share.weight) % totalWeight;
  const roundedUpShares = [...shares]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, potCents - sumBy(shares, getWholeCents));

  return [
    ...players.map(({ entryId }) => ({ entryId, label: "Into the pot", amountCents: -stakeCents })),
    ...shares.map((share) => ({
      entryId: share.entryId,
      label: share.label,
      amountCents: getWholeCents(share) + (roundedUpShares.includes(share) ? 1 : 0),
    })),
  ];
}

/** A player or a team that competes for a pot. */
export interface PotSide {
  players: readonly RoundPlayer[];
  values: HoleValues;
  /** The lowest wins. */
  rankingValue: number;
  /** "−4" or "36 pts". */
  totalText: string;
  isUnderPar?: boolean;
}

export function createNetSide(players: readonly RoundPlayer[], values: HoleValues, { holes }: Contest): PotSide {
  const toPar = sumBy(holes, (hole) => (getHoleValue(values, hole) ?? hole.par) - hole.par);
  return { players, values, rankingValue: toPar, totalText: formatToPar(toPar), isUnderPar: toPar < 0 };
}

interface PotOptions {
  stakeCents: number;
  /** `rowName` and `caption` say what `PotSide.values` holds. */
  rowName: string;
  caption: string;
}

/** Ranks `sides` and splits the pot equally among the players of the best side, or of all sides tied for best. */
export function awardPot(
  contest: Contest,
  sides: readonly PotSide[],
  { stakeCents, rowName, caption }: PotOptions,
): GameResult {
  const { players, holes } = contest;
  const isProvisional = contest.hasPendingPlayers || !holes.every((hole) => isHoleDecided(players, hole));
  const rankedSides = [...sides].sort((first, second) => first.rankingValue - second.rankingValue);
  const positionByValue = getPositionByValue(sides.map((side) => side.rankingValue));
  const bestSides = rankedSides.filter((side) => side.rankingValue === rankedSides[0]?.rankingValue);
  const winners = players.filter((player) => bestSides.some((side) => side.players.includes(player)));

  const isTied = bestSides.length > 1;
  const soleOutcome = isProvisional ? "leading" : "won";
  const outcome = `${isTied ? "tied" : soleOutcome} at ${rankedSides[0]?.totalText}`;
  const potText = `${formatMoney(stakeCents * players.length)} pot`;
  const shares = winners.map(({ entryId }) => ({ entryId, weight: 1, label: joinDetails(potText, outcome) }));

  return {
    status: `${isTied ? bestSides.length : joinNames(winners)} ${outcome}`,
    lines: rankedSides.map((side) => {
      const thru = holes.filter((hole) => getHoleValue(side.values, hole) !== null).length;
      const potNote = isProvisional ? "Leading" : `${isTied ? "Shares" : "Takes"} the ${potText}`;
      return {
        marker: positionByValue.get(side.rankingValue)?.label ?? "",
        title: joinNames(side.players),
        detail: joinDetails(bestSides.includes(side) && potNote, `Thru ${thru}`),
        isProvisional,
        value: side.totalText,
        isUnderPar: side.isUnderPar,
        entryIds: getEntryIds(side.players),
        card: { caption, holes, rows: [{ name: rowName, values: side.values }] },
      };
    }),
    balanceItems: splitPot(contest, stakeCents, shares),
  };
}
