import type { GameRecords } from "@turncard/lib/games/gameRecords";
import { getJunkEventKey } from "@turncard/lib/schema/junkEvent";
import { getWolfPickKey } from "@turncard/lib/schema/wolfPick";
import { keyBy } from "es-toolkit";
import type { RoundFile } from "./roundFile";

/** Each player's name is their entry id. As on a phone, a later record replaces an earlier one with an equal key. */
export function convertToGameRecords({ players, junkEvents, wolfPicks }: RoundFile): GameRecords {
  function getFoursome(name: string): number {
    const player = players.find((candidate) => candidate.name === name);
    if (!player) throw new Error(`junkEvents or wolfPicks names "${name}", who is not in players`);
    return player.foursome;
  }

  const events = junkEvents.map(({ player, hole, type }) => ({
    type,
    hole,
    foursome: getFoursome(player),
    entryId: player,
    isRetracted: false,
  }));
  const picks = wolfPicks.map(({ hole, wolf, partner, isBlind }) => {
    const foursome = getFoursome(wolf);
    if (partner !== null && (partner === wolf || getFoursome(partner) !== foursome)) {
      throw new Error(`partner "${partner}" on hole ${hole} must be another player in foursome ${foursome}`);
    }
    return { foursome, hole, pick: { wolfEntryId: wolf, partnerEntryId: partner, isBlind } };
  });
  return {
    junkEvents: Object.values(keyBy(events, getJunkEventKey)),
    wolfPicks: Object.values(keyBy(picks, getWolfPickKey)),
  };
}
