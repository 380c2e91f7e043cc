import { renameGroupCallable } from "@turncard/lib/callables/groups";
import type { Course } from "@turncard/lib/schema/course";
import type { Outing } from "@turncard/lib/schema/outing";
import { getHoles } from "@turncard/lib/scoring/holes";
import { toCalendarDate } from "@turncard/lib/text/dates";
import { getFullName } from "@turncard/lib/text/names";
import { subWeeks } from "date-fns/subWeeks";
import { finishTestOuting } from "../fixtures/finishOuting";
import { createRandom, generateScores } from "../fixtures/generatePlayers";
import { enablePersonalHandicap } from "../fixtures/groups";
import { createTestOuting, type OutingFixture } from "../fixtures/outings";
import { writeScores } from "../fixtures/scores";
import { callAs } from "../fixtures/server";
import { SATURDAY_PLAYERS, type SaturdaySkins } from "./seedSaturdaySkins";

const CEDAR_RIDGE: Course = {
  name: "Cedar Ridge",
  pars: [4, 4, 5, 3, 4, 4, 3, 4, 5, 4, 3, 4, 5, 4, 4, 3, 4, 4],
  strokeIndexes: [9, 3, 11, 17, 1, 7, 15, 5, 13, 6, 16, 2, 12, 8, 4, 18, 14, 10],
  rating: 70.4,
  slope: 126,
};

/** A week apart, oldest first. Each is played by the first `playerCount` of `SATURDAY_PLAYERS`. */
const PAST_OUTINGS: { playerCount: number; details: OutingFixture["details"] }[] = [
  { playerCount: 4, details: { name: "Opening Day" } },
  { playerCount: 4, details: { name: "Cedar Ridge Classic", course: CEDAR_RIDGE } },
  { playerCount: 4, details: { name: "Twilight Nine", holeRange: "front" } },
  { playerCount: 8, details: { name: "Captain's Cup" } },
  { playerCount: 4, details: { name: "Rainy Day League", course: CEDAR_RIDGE, isSim: true } },
  { playerCount: 8, details: { name: "Away Day", course: CEDAR_RIDGE } },
  { playerCount: 4, details: { name: "Dawn Patrol", holeRange: "front" } },
  { playerCount: 8, details: { name: "Monthly Medal", game: { type: "skins", stakeCents: 100 } } },
];

/** Gives Saturday Skins' group past outings, a personal handicap for Sam and rounds for Lena to claim. */
export async function seedGroupHistory({ outing: { groupId }, maya, sam, lena }: SaturdaySkins): Promise<Outing[]> {
  await callAs(maya, renameGroupCallable, { groupId, name: "Saturday Regulars" });
  await enablePersonalHandicap(sam);

  const getRandom = createRandom(7);
  const finishedOutings: Outing[] = [];
  for (const [outingIndex, { playerCount, details }] of PAST_OUTINGS.entries()) {
    const players = SATURDAY_PLAYERS.slice(0, playerCount);
    const outing = await createTestOuting({
      captain: maya,
      groupId,
      players: players.map(({ name }) => ({ name, email: name === getFullName(lena) ? lena.email : null })),
      details: { ...details, date: toCalendarDate(subWeeks(new Date(), PAST_OUTINGS.length - outingIndex)) },
    });
    const holeCount = getHoles(outing.course, outing.holeRange).length;
    const scoresByName = players.map(({ name, handicapIndex }) => [
      name,
      generateScores(outing.course, handicapIndex, getRandom).slice(0, holeCount),
    ]);
    await writeScores(outing, Object.fromEntries(scoresByName));
    finishedOutings.push(await finishTestOuting(outing));
  }
  return finishedOutings;
}
