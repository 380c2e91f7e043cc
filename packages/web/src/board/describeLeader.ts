import type { Standing } from "@turncard/lib/scoring/standings";
import { joinDetails } from "@turncard/lib/text/phrases";
import { formatStandingScore, MAX_NAMED_LEADERS } from "@turncard/lib/text/standings";

export interface LeaderSummary {
  heading: string;
  /** A line for each leader, or one line that counts them. */
  names: string[];
  score: string;
  /** "pts" in stableford, otherwise empty. */
  unit: string;
  detail: string;
}

function getRankedValue({ points, toPar }: Standing): number {
  return points ?? toPar ?? 0;
}

function describeProgress({ thru, isComplete }: Standing): string {
  return isComplete ? "Finished" : `Thru ${thru}`;
}

/** Summarises first place in `standings`, which are in display order. Returns null when nobody is ranked. */
export function describeLeader(standings: readonly Standing[], isFinal: boolean): LeaderSummary | null {
  const [leader, runnerUp] = standings.filter(({ rank }) => rank !== null);
  if (!leader) return null;
  const leaders = standings.filter(({ rank }) => rank === 1);
  const score = formatStandingScore(leader);
  const unit = leader.points === null ? "" : "pts";

  if (leaders.length > 1) {
    const areNamed = leaders.length <= MAX_NAMED_LEADERS;
    return {
      heading: isFinal ? "Tied for first" : "Tied for the lead",
      names: areNamed ? leaders.map(({ name }) => name) : [`${leaders.length}-way tie`],
      score,
      unit,
      detail: areNamed && !isFinal ? joinDetails(...new Set(leaders.map(describeProgress))) : "",
    };
  }

  const margin = runnerUp && `by ${Math.abs(getRankedValue(runnerUp) - getRankedValue(leader))}`;
  return {
    heading: isFinal ? "Winner" : "Leader",
    names: [leader.name],
    score,
    unit,
    detail: isFinal
      ? joinDetails(margin && `Won ${margin}`)
      : joinDetails(describeProgress(leader), margin && `leads ${margin}`),
  };
}
