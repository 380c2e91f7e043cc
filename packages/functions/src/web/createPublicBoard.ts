import { createRound } from "@turncard/lib/scoring/round";
import type { PublicBoard } from "@turncard/lib/web/publicBoard";
import { pick } from "es-toolkit";
import { hashText } from "../access/hashText";
import type { BoardState } from "../board/findSharedBoard";

const PLAYER_KEY_LENGTH = 12;

/** Copies each public field by name, so that a field added to a document stays private. */
export function createPublicBoard({ outing, entries, scoresByEntryId }: BoardState): PublicBoard {
  const round = createRound(outing, entries, scoresByEntryId);
  return {
    ...pick(outing, ["name", "date", "isSim"]),
    ...pick(round, ["format", "holes", "isFinished"]),
    courseName: outing.course.name,
    ignoredHoleCount: outing.ignoredHoles.length,
    notice: outing.notice?.text ?? null,
    sponsors: outing.sponsors.map((sponsor) => pick(sponsor, ["name", "logoUrl", "tier"])),
    players: round.players.map((player) => ({
      key: hashText(player.entryId).slice(0, PLAYER_KEY_LENGTH),
      ...pick(player, ["name", "foursome", "team", "startHole", "playingHandicap", "isWithdrawn", "scores"]),
    })),
  };
}
