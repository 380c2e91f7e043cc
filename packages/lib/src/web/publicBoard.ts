import type { Outing } from "../schema/outing";
import type { Sponsor } from "../schema/sponsor";
import type { Round, RoundPlayer } from "../scoring/round";

export type PublicSponsor = Pick<Sponsor, "name" | "logoUrl" | "tier">;

export interface PublicPlayer
  extends Pick<RoundPlayer, "name" | "foursome" | "team" | "startHole" | "playingHandicap" | "isWithdrawn" | "scores"> {
  /** Stable between responses, and not the id of any document or account. */
  key: string;
}

/** Everything that a holder of the share link can read. */
export interface PublicBoard
  extends Pick<Outing, "name" | "date" | "isSim">,
    Pick<Round, "format" | "holes" | "isFinished"> {
  courseName: string;
  ignoredHoleCount: number;
  notice: string | null;
  sponsors: PublicSponsor[];
  players: PublicPlayer[];
}

/** Returns the input of the standings functions. The public board has no money, so nobody is in it. */
export function createPublicRound({ format, holes, isFinished, players }: PublicBoard): Round {
  return {
    format,
    holes,
    isFinished,
    players: players.map(({ key, ...player }) => ({ ...player, entryId: key, isInMoney: false })),
  };
}
