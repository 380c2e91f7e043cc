import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { createAccount } from "../fixtures/accounts";
import { HERON_POINT } from "../fixtures/courses";
import { generatePlayers } from "../fixtures/generatePlayers";
import { createTestOuting, joinGuestSpot, type OutingFixture } from "../fixtures/outings";
import { writeScores } from "../fixtures/scores";

interface Field {
  outing: Outing;
  /** Ava Abbott, who plays in foursome 1. */
  captain: User;
  /** Ben Brandt, also in foursome 1. */
  player: User;
}

/** Creates an outing of `playerCount` generated players who have each scored the first `thru` holes. */
export async function seedField(playerCount: number, thru: number, details?: OutingFixture["details"]): Promise<Field> {
  const players = generatePlayers(HERON_POINT, playerCount);
  const captain = await createAccount("Ava Abbott");
  const player = await createAccount("Ben Brandt");
  const outing = await createTestOuting({ captain, players, details: { name: "Charity Classic", ...details } });
  await joinGuestSpot(outing, player);
  await writeScores(outing, Object.fromEntries(players.map(({ name, scores }) => [name, scores.slice(0, thru)])));
  return { outing, captain, player };
}
