import type { HandicapCard } from "../schema/personalHandicap";

/** Returns a card on a course rated 72 with slope 113, where the differential is `grossStrokes` − 72. */
export function buildHandicapCard(grossStrokes: number, overrides: Partial<HandicapCard> = {}): HandicapCard {
  return {
    outingId: "outing",
    entryId: "entry",
    outingName: "Saturday Skins",
    courseName: "Heron Point",
    date: "2027-05-15",
    outingCreatedAt: 0,
    holeRange: "all",
    grossStrokes,
    rating: 72,
    slope: 113,
    ...overrides,
  };
}

/** Returns a front nine rated 36. */
export function buildNineHoleCard(grossStrokes: number, date: string): HandicapCard {
  return buildHandicapCard(grossStrokes, { holeRange: "front", rating: 36, date });
}

/** Returns a card for each of `grossTotals`, played in that order. */
export function buildHandicapCards(grossTotals: readonly number[]): HandicapCard[] {
  return grossTotals.map((grossStrokes, index) => buildHandicapCard(grossStrokes, { outingCreatedAt: index }));
}
