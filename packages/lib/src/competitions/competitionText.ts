import { format } from "date-fns/format";
import type { Challenge, Champion, Ladder } from "../schema/ladder";
import { getFirstName } from "../text/names";
import { formatCount, joinDetails, MINUS_SIGN } from "../text/phrases";
import { includesMember, type MatchRecord } from "./ladderRules";
import type { Ranking } from "./rankPlayers";
import { getRequiredRoundCount, rankSeason, type SeasonStanding, type SeasonTotals } from "./seasonStandings";

const ORDINAL_SUFFIX_BY_LAST_DIGIT: Record<number, string> = { 1: "st", 2: "nd", 3: "rd" };

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ORDINAL_SUFFIX_BY_LAST_DIGIT[value % 10];
  return `${value}${suffix ?? "th"}`;
}

/** Returns "−1.5", "E" or "+2.0". */
export function formatAverageToPar(averageToPar: number): string {
  if (averageToPar === 0) return "E";
  return `${averageToPar > 0 ? "+" : MINUS_SIGN}${Math.abs(averageToPar).toFixed(1)}`;
}

/** Returns "2nd of 18" or "Tied 2nd of 18", or null when the user is not ranked in `standings`. */
export function describeUserRank(
  standings: readonly (Ranking & { userId: string | null })[],
  userId: string,
): string | null {
  const rank = standings.find((standing) => standing.userId === userId)?.rank;
  if (!rank) return null;
  const rankedStandings = standings.filter((standing) => standing.rank !== null);
  const isTied = rankedStandings.filter((standing) => standing.rank === rank).length > 1;
  return `${isTied ? "Tied " : ""}${formatOrdinal(rank)} of ${rankedStandings.length}`;
}

/** Returns "6 rounds" or, for an unranked player, "1 round · 2 more to rank". */
export function describeSeasonRounds({ roundCount, rank }: SeasonStanding, finishedOutingCount: number): string {
  const missingRoundCount = getRequiredRoundCount(finishedOutingCount) - roundCount;
  return joinDetails(formatCount(roundCount, "round"), rank === null && `${missingRoundCount} more to rank`);
}

/** Returns the user's net standing, such as "2nd of 18 after 6 outings". */
export function describeSeasonStanding(season: SeasonTotals, userId: string): string {
  if (season.finishedOutingCount === 0) return "No finished outings yet";
  const outings = formatCount(season.finishedOutingCount, "outing");
  const standings = rankSeason(season, "net");
  const ownStanding = standings.find((standing) => standing.userId === userId);
  if (!ownStanding) return `${outings} played`;
  if (ownStanding.rank === null) return describeSeasonRounds(ownStanding, season.finishedOutingCount);
  return `${describeUserRank(standings, userId)} after ${outings}`;
}

/** Returns "Won 2 · Lost 1", omitting the counts that are zero. */
export function formatMatchRecord({ winCount, lossCount, tieCount }: MatchRecord): string {
  return joinDetails(
    winCount > 0 && `Won ${winCount}`,
    lossCount > 0 && `Lost ${lossCount}`,
    tieCount > 0 && `Tied ${tieCount}`,
  );
}

/** Returns the user's standing, such as "Rung 4 · Cal called you out". */
export function describeLadderStanding(
  { status, rungs }: Pick<Ladder, "status" | "rungs">,
  openChallenges: readonly Pick<Challenge, "challengerId" | "defenderId">[],
  userId: string,
): string {
  const getFirstNameAt = (rungIndex: number): string => getFirstName(rungs[rungIndex]?.name ?? "");
  const ownIndex = rungs.findIndex((rung) => rung.userId === userId);
  if (status === "crowned") return ownIndex === 0 ? "You're the champion" : `${getFirstNameAt(0)} is the champion`;
  if (ownIndex < 0) return joinDetails(formatCount(rungs.length, "player"), `${getFirstNameAt(0)} is on top`);

  const ownMemberId = rungs[ownIndex]?.memberId;
  const challenge = openChallenges.find((candidate) => includesMember(candidate, ownMemberId));
  if (!challenge) return `Rung ${ownIndex + 1} of ${rungs.length}`;
  return joinDetails(
    `Rung ${ownIndex + 1}`,
    challenge.defenderId === ownMemberId
      ? `${getFirstNameAt(ownIndex + 1)} called you out`
      : `You called out ${getFirstNameAt(ownIndex - 1)}`,
  );
}

/** Returns a match history's two lines, such as "Sam beat Dev" and "Took rung 3". */
export function describeMatch(
  { challengerId, defenderId, rungNumber, result }: Challenge,
  getMemberName: (memberId: string) => string,
): { headline: string; effect: string } {
  const challenger = getMemberName(challengerId);
  const defender = getMemberName(defenderId);
  switch (result?.outcome) {
    case "challengerWon":
      return { headline: `${challenger} beat ${defender}`, effect: `Took rung ${rungNumber}` };
    case "defenderWon":
      return { headline: `${defender} beat ${challenger}`, effect: `Held rung ${rungNumber}` };
    case "tie":
      return { headline: `${challenger} tied ${defender}`, effect: "Rungs unchanged" };
    default:
      return { headline: `${challenger} vs ${defender}`, effect: `For rung ${rungNumber}` };
  }
}

export function formatCrownDate({ crownedAt }: Champion): string {
  return format(crownedAt, "MMMM yyyy");
}
