import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { STANDARD_FOURSOME_SIZE } from "@turncard/lib/scoring/foursomes";
import { createAccount, createUniqueEmail } from "../fixtures/accounts";
import { HERON_POINT } from "../fixtures/courses";
import { createRandom, generateScores } from "../fixtures/generatePlayers";
import { createTestOuting, joinGuestSpot, type OutingFixture } from "../fixtures/outings";
import { writeScores } from "../fixtures/scores";

export const SATURDAY_PLAYERS = [
  { name: "Maya Ortiz", handicapIndex: 9.2 },
  { name: "Sam Whitlock", handicapIndex: 12.4 },
  { name: "Cal Foster", handicapIndex: 19.8 },
  { name: "Jo Lindqvist", handicapIndex: 16.1 },
  { name: "Dev Raman", handicapIndex: 14.3 },
  { name: "Lena Park", handicapIndex: 17 },
  { name: "Art Kowalski", handicapIndex: 22.4 },
  { name: "Bea Nolan", handicapIndex: 7.6 },
  { name: "Tom Becker", handicapIndex: 5.9 },
  { name: "Ruth Adeyemi", handicapIndex: 11.2 },
  { name: "Eli Strand", handicapIndex: 24.7 },
  { name: "Gus Moreau", handicapIndex: 15.5 },
  { name: "Nick Romano", handicapIndex: 3.4 },
  { name: "Ida Chen", handicapIndex: 13.1 },
  { name: "Walt Dunn", handicapIndex: 20.3 },
  { name: "Priya Nair", handicapIndex: 10.4 },
];

const THRU_BY_FOURSOME_INDEX = [14, 13, 12, 11];

export interface SaturdaySkins {
  outing: Outing;
  /** The captain. */
  maya: User;
  /** A player in the captain's foursome. */
  sam: User;
  /** Has an account and an unclaimed spot in foursome 2. */
  lena: User;
}

interface SeedOptions {
  getEmail?: (firstName: string) => string;
  details?: OutingFixture["details"];
}

/** Creates a 16-player skins game in mid-round, with new accounts and a new group. */
export async function seedSaturdaySkins({
  getEmail = createUniqueEmail,
  details,
}: SeedOptions = {}): Promise<SaturdaySkins> {
  const maya = await createAccount("Maya Ortiz", getEmail("maya"));
  const sam = await createAccount("Sam Whitlock", getEmail("sam"));
  const lena = await createAccount("Lena Park", getEmail("lena"));
  const outing = await createTestOuting({
    captain: maya,
    players: SATURDAY_PLAYERS,
    details: {
      game: { type: "skins", stakeCents: 500 },
      junk: [
        { type: "greenie", valueCents: 200 },
        { type: "snake", valueCents: 200 },
      ],
      ...details,
    },
  });
  await joinGuestSpot(outing, sam);

  const getRandom = createRandom(11);
  const scoresByName = SATURDAY_PLAYERS.map(({ name, handicapIndex }, index) => {
    const thru = THRU_BY_FOURSOME_INDEX[Math.floor(index / STANDARD_FOURSOME_SIZE)];
    return [name, generateScores(HERON_POINT, handicapIndex, getRandom).slice(0, thru)];
  });
  await writeScores(outing, Object.fromEntries(scoresByName));
  return { outing, maya, sam, lena };
}
