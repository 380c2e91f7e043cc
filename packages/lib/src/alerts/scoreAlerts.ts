import { uniqBy } from "es-toolkit";
import type { ScoreDocument } from "../schema/score";
import { getScore, type Round } from "../scoring/round";
import { computeLeaderboard, findStanding, type Standing } from "../scoring/standings";
import { resolveScores } from "../sync/resolveScores";
import { type AlertText, type Birdie, describeScoreAlert } from "./alertText";

/** What an outing has been told so far. */
export interface AlertHistory {
  /** The `getBirdieKey` of each announced birdie. */
  birdieKeys: string[];
  /** The standing id of the last sole net leader. A tie does not change it. */
  leaderId: string | null;
}

export const EMPTY_ALERT_HISTORY: AlertHistory = { birdieKeys: [], leaderId: null };

interface ScoreAlertInput {
  outingName: string;
  /** Includes the scores of `savedDocuments`. */
  round: Round;
  /** The documents that one save or one confirmed card wrote. */
  savedDocuments: readonly ScoreDocument[];
  history: AlertHistory;
}

function getBirdieKey({ competitorId, hole }: Birdie): string {
  return `${competitorId}:${hole.number}`;
}

/** Returns the gross scores under par in `savedDocuments` that no other scorer has replaced. */
function findBirdies({ round, savedDocuments }: ScoreAlertInput, standings: readonly Standing[]): Birdie[] {
  const savedScoresByEntryId = resolveScores(savedDocuments);
  const birdies = round.players.flatMap((player) => {
    const savedScores = savedScoresByEntryId.get(player.entryId);
    if (!savedScores || player.isWithdrawn) return [];
    const team = round.format === "scramble" ? findStanding(standings, player.entryId) : undefined;
    return round.holes.flatMap((hole) => {
      const strokes = savedScores[hole.number - 1]?.strokes;
      if (!strokes || strokes >= hole.par || strokes !== getScore(player, hole)) return [];
      return { competitorId: team?.id ?? player.entryId, name: team?.name ?? player.name, hole, strokes };
    });
  });
  return uniqBy(birdies, getBirdieKey);
}

/** The only competitor with a score is not a leader yet. */
function findSoleLeader([first, second]: readonly Standing[]): Standing | undefined {
  return second?.rank === 2 ? first : undefined;
}

/** Returns the one alert that a save is due, or null, and the history that includes it. */
export function computeScoreAlert(input: ScoreAlertInput): { alert: AlertText | null; history: AlertHistory } {
  const { outingName, round, history } = input;
  const standings = computeLeaderboard(round).net;
  const birdies = findBirdies(input, standings).filter((birdie) => !history.birdieKeys.includes(getBirdieKey(birdie)));
  const leader = findSoleLeader(standings);
  const newLeader = leader?.id === history.leaderId ? undefined : leader;
  return {
    alert: describeScoreAlert(outingName, birdies, newLeader),
    history: {
      birdieKeys: [...history.birdieKeys, ...birdies.map(getBirdieKey)],
      leaderId: leader?.id ?? history.leaderId,
    },
  };
}
