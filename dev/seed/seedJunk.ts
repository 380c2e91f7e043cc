import { readEntries, readScores } from "@turncard/functions/outings/outingDocuments";
import { canEarnJunk } from "@turncard/lib/games/junk";
import type { Outing } from "@turncard/lib/schema/outing";
import { createRound, getScore, groupPlayers } from "@turncard/lib/scoring/round";
import { writeGameRecords } from "../fixtures/gameRecords";

/** In each foursome, records a greenie for the first par on each par 3 and a snake for a double bogey. */
export async function seedJunk(outing: Outing): Promise<void> {
  const { players, holes } = createRound(outing, await readEntries(outing.id), await readScores(outing.id));
  const junkEvents = groupPlayers(players, (player) => player.foursome).flatMap((foursome) =>
    holes.flatMap((hole) => {
      const closestPlayer = foursome.find((player) => canEarnJunk("greenie", hole, getScore(player, hole)));
      const threePutter = foursome.find((player) => getScore(player, hole) === hole.par + 2);
      return [
        ...(closestPlayer ? [{ type: "greenie" as const, hole: hole.number, player: closestPlayer.name }] : []),
        ...(threePutter ? [{ type: "snake" as const, hole: hole.number, player: threePutter.name }] : []),
      ];
    }),
  );
  await writeGameRecords(outing, { junkEvents });
}
