import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import type { ScoreValue } from "@turncard/lib/schema/score";
import type { User } from "@turncard/lib/schema/user";
import { buildEntry, buildOuting, buildScoreDocuments } from "@turncard/lib/testing/buildDocuments";
import { getOutingState, type OutingState } from "@/stores/outingState";

export const TEST_USER: User = {
  id: "sam",
  firstName: "Sam",
  lastName: "Whitlock",
  email: "sam@example.com",
  signUpNameKey: "samwhitlock",
  createdAt: 0,
};

interface OutingStateOverrides {
  outing?: Partial<Outing>;
  isCaptain?: boolean;
}

/** Each key of `players` is an entry id and a display name; scores start at hole 1. "Sam" is the signed-in user. */
export function buildOutingState(
  players: Record<string, Partial<Entry> & { scores?: ScoreValue[] }>,
  { outing, isCaptain = false }: OutingStateOverrides = {},
): OutingState {
  const playerList = Object.entries(players);
  return getOutingState({
    userId: TEST_USER.id,
    outing: buildOuting(outing),
    group: {
      id: "group",
      name: "Saturday Group",
      captainIds: isCaptain ? [TEST_USER.id] : [],
      userIds: [TEST_USER.id],
      createdAt: 0,
    },
    entries: playerList.map(([id, { scores: _scores, ...fields }], rosterIndex) =>
      buildEntry(id, { rosterIndex, userId: id === TEST_USER.firstName ? TEST_USER.id : null, ...fields }),
    ),
    scoreDocuments: playerList.flatMap(([id, { scores = [] }]) => buildScoreDocuments(id, scores)),
    writes: [],
  });
}
