import { range } from "es-toolkit";
import { createDraftPlayer, type RosterPlayer } from "../roster/rosterPlayer";

/** `id` is also the name. */
export function buildRosterPlayer(id: string, overrides: Partial<RosterPlayer> = {}): RosterPlayer {
  return createDraftPlayer({ id, name: id, foursome: 1, startHole: 1, ...overrides });
}

/** Returns a roster with one foursome for each of `sizes`. */
export function buildFoursomes(...sizes: number[]): RosterPlayer[] {
  return sizes.flatMap((size, index) =>
    range(size).map((position) => buildRosterPlayer(`player-${index}-${position}`, { foursome: index + 1 })),
  );
}
