import type { Entry } from "../schema/entry";
import type { Outing } from "../schema/outing";
import { nineSchema, PICKUP, type ScoreDocument, type ScoreValue } from "../schema/score";
import { HOLES_PER_NINE } from "../scoring/holes";
import type { Version } from "../sync/versioning";
import { PAR_FOUR_COURSE } from "./buildRound";

export function buildOuting(overrides: Partial<Outing> = {}): Outing {
  return {
    id: "outing",
    groupId: "group",
    tripId: null,
    seasonId: null,
    code: "K7RM4X",
    shareToken: "token",
    name: "Saturday Skins",
    course: PAR_FOUR_COURSE,
    date: "2027-05-15",
    holeRange: "all",
    isSim: false,
    format: "strokePlay",
    game: null,
    junk: [],
    status: "open",
    ignoredHoles: [],
    notice: null,
    lastBeerCart: null,
    sponsors: [],
    playerCount: 0,
    foursomeByUserId: {},
    participantUserIds: [],
    createdBy: "captain",
    createdAt: 0,
    finishedAt: null,
    ...overrides,
  };
}

/** `id` is also the display name and the member id. */
export function buildEntry(id: string, overrides: Partial<Entry> = {}): Entry {
  return {
    id,
    outingId: "outing",
    memberId: id,
    userId: null,
    displayName: id,
    rosterIndex: 0,
    foursome: 1,
    team: null,
    startHole: 1,
    handicapIndex: null,
    playingHandicap: 0,
    isHandicapOverridden: false,
    status: "active",
    isInMoney: true,
    ...overrides,
  };
}

/** Returns one scorer's two documents for `scores`, which start at hole 1. Null leaves a hole unwritten. */
export function buildScoreDocuments(
  entryId: string,
  scores: readonly ScoreValue[],
  { ownerId = "scorer", updatedAt = 1 }: Partial<Version> = {},
): ScoreDocument[] {
  return nineSchema.options.map((nine, nineIndex) => ({
    id: `${ownerId}_${entryId}_${nine}`,
    ownerId,
    entryId,
    holeRange: nine,
    holeScores: Array.from({ length: HOLES_PER_NINE }, (_, index) => {
      const score = scores[nineIndex * HOLES_PER_NINE + index];
      if (!score) return null;
      return {
        strokes: score === PICKUP ? null : score,
        isPickedUp: score === PICKUP,
        source: "manual",
        cardId: null,
        updatedAt,
      };
    }),
  }));
}
