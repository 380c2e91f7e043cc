import { setTimeout as delay } from "node:timers/promises";
import { readEntries } from "@turncard/functions/outings/outingDocuments";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { computeFoursomeProgress, type FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { getScore } from "@turncard/lib/scoring/round";
import { createAccount } from "../fixtures/accounts";
import { writeGameRecords } from "../fixtures/gameRecords";
import { createTestOuting, getEntryByName, joinGuestSpot } from "../fixtures/outings";
import { connectScorer, type Scorer } from "../fixtures/scorers";
import { convertToRound, type RoundFile } from "./roundFile";

type ScoredFoursome = FoursomeProgress & { scorer: Scorer };

export interface Replay {
  outing: Outing;
  /** A captain who is not playing. */
  captain: User;
  /** Posts every foursome's scores a hole at a time, in play order, waiting `holeDelayMs` before each hole. */
  playHoles(holeDelayMs: number): Promise<void>;
}

/** Creates the outing of `roundFile`. The first player of each foursome signs up, joins by code and keeps its score. */
export async function prepareReplay(roundFile: RoundFile): Promise<Replay> {
  const { name, course, holeRange, format, game, junk, players } = roundFile;
  const captain = await createAccount("Replay Captain");
  const outing = await createTestOuting({
    captain,
    details: { name, course, holeRange, format, game, junk },
    players: players.map(({ playingHandicap, strokes: _strokes, ...player }) => ({
      ...player,
      playingHandicapOverride: playingHandicap,
    })),
  });
  await writeGameRecords(outing, roundFile);
  const entries = await readEntries(outing.id);
  const round = convertToRound(roundFile);

  const foursomes: ScoredFoursome[] = [];
  for (const foursome of computeFoursomeProgress(round)) {
    const user = await createAccount(foursome.players[0].name);
    await joinGuestSpot(outing, user);
    foursomes.push({ ...foursome, scorer: await connectScorer(user) });
  }

  async function postHole(
    { scorer, players: foursomePlayers, playOrder }: ScoredFoursome,
    playIndex: number,
  ): Promise<void> {
    const hole = playOrder[playIndex];
    if (!hole) return;
    const scores = foursomePlayers.map((player) => ({
      entry: getEntryByName(entries, player.name),
      hole: hole.number,
      score: getScore(player, hole),
    }));
    await scorer.saveScores(scores.filter(({ score }) => score !== null));
    const unsentWrites = await scorer.drainQueue();
    if (unsentWrites.length > 0) throw new Error(`writes were not sent: ${JSON.stringify(unsentWrites)}`);
  }

  return {
    outing,
    captain,
    async playHoles(holeDelayMs) {
      for (const playIndex of round.holes.keys()) {
        await delay(holeDelayMs);
        await Promise.all(foursomes.map((foursome) => postHole(foursome, playIndex)));
      }
      await Promise.all(foursomes.map(({ scorer }) => scorer.close()));
    },
  };
}
