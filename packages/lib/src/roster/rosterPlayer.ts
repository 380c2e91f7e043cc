import { pick } from "es-toolkit";
import { z } from "zod";
import { type EntryChange, type NewPlayer, newPlayerSchema, type RosterChanges } from "../callables/outings";
import { computePlayingHandicap } from "../handicap/playingHandicap";
import type { Entry } from "../schema/entry";
import type { OutingDetails } from "../schema/outing";
import { getNameKey } from "../text/names";

/** A person about to be added to a roster. */
export interface PlayerCandidate extends Pick<NewPlayer, "name" | "memberId" | "email" | "handicapIndex"> {
  id: string;
  /** Null for a guest. */
  userId: string | null;
  /** Null takes the first foursome with room. */
  foursome: number | null;
}

/** A player in the roster editor: a draft before the outing exists, and an entry afterwards. */
export const rosterPlayerSchema = newPlayerSchema.extend({
  /** The entry id once stored. */
  id: z.string(),
  userId: z.string().nullable(),
  isWithdrawn: z.boolean(),
  /** Null for a draft. */
  storedPlayingHandicap: z.int().nullable(),
});
export type RosterPlayer = z.infer<typeof rosterPlayerSchema>;

export type PlayerIdentity = Pick<NewPlayer, "name" | "memberId">;
export type PlayerHandicap = Pick<Entry, "handicapIndex" | "playingHandicap">;

const EDITABLE_FIELDS = [
  "name",
  "email",
  "handicapIndex",
  "playingHandicapOverride",
  "foursome",
  "startHole",
  "team",
  "isInMoney",
] as const;

export function createDraftPlayer(
  fields: Pick<RosterPlayer, "id" | "name" | "foursome" | "startHole"> & Partial<RosterPlayer>,
): RosterPlayer {
  return {
    isCaller: false,
    memberId: null,
    userId: null,
    email: null,
    handicapIndex: null,
    playingHandicapOverride: null,
    team: null,
    isInMoney: true,
    isWithdrawn: false,
    storedPlayingHandicap: null,
    ...fields,
  };
}

export function toRosterPlayers(entries: readonly Entry[]): RosterPlayer[] {
  return entries.map((entry) => ({
    ...pick(entry, ["id", "memberId", "userId", "handicapIndex", "foursome", "startHole", "team", "isInMoney"]),
    name: entry.displayName,
    isCaller: false,
    email: null,
    playingHandicapOverride: entry.isHandicapOverridden ? entry.playingHandicap : null,
    isWithdrawn: entry.status === "withdrawn",
    storedPlayingHandicap: entry.playingHandicap,
  }));
}

export function toNewPlayer(player: RosterPlayer): NewPlayer {
  return pick(player, [...EDITABLE_FIELDS, "isCaller", "memberId"]);
}

/** Two members are compared by id, so namesakes stay distinct. Anyone else is compared by name. */
export function createPlayerLookup<Player extends PlayerIdentity>(
  players: readonly Player[],
): (identity: PlayerIdentity) => Player | undefined {
  const playerByMemberId = new Map(players.map((player) => [player.memberId, player]));
  const playerByNameKey = new Map(players.map((player) => [getNameKey(player.name), player]));
  return ({ name, memberId }) => {
    const namesake = playerByNameKey.get(getNameKey(name));
    if (memberId === null) return namesake;
    return playerByMemberId.get(memberId) ?? (namesake?.memberId === null ? namesake : undefined);
  };
}

/** Returns a stored player's handicap, or the one that the server will give a draft. */
export function getPlayerHandicap(
  player: RosterPlayer,
  { course, holeRange }: Pick<OutingDetails, "course" | "holeRange">,
  groupHandicapIndex: number | null,
): PlayerHandicap {
  if (player.storedPlayingHandicap !== null) {
    return { handicapIndex: player.handicapIndex, playingHandicap: player.storedPlayingHandicap };
  }
  const handicapIndex = player.handicapIndex ?? groupHandicapIndex;
  return {
    handicapIndex,
    playingHandicap: player.playingHandicapOverride ?? computePlayingHandicap(handicapIndex, course, holeRange),
  };
}

/** Returns the changes that turn `storedPlayers` into `players`, naming only the fields that differ. */
export function computeRosterChanges(
  storedPlayers: readonly RosterPlayer[],
  players: readonly RosterPlayer[],
): RosterChanges {
  const storedPlayerById = new Map(storedPlayers.map((player) => [player.id, player]));
  const playerIds = new Set(players.map((player) => player.id));
  const storedOrder = [...storedPlayerById.keys()].filter((entryId) => playerIds.has(entryId));
  const changedOrder = [...playerIds].filter((entryId) => storedPlayerById.has(entryId));
  return {
    addedPlayers: players.filter((player) => !storedPlayerById.has(player.id)).map(toNewPlayer),
    entryChanges: players.flatMap((player): EntryChange[] => {
      const storedPlayer = storedPlayerById.get(player.id) ?? player;
      const fields = [...EDITABLE_FIELDS, "isWithdrawn" as const].filter((key) => player[key] !== storedPlayer[key]);
      const { email, ...values } = pick(player, fields);
      return fields.length === 0 ? [] : [{ entryId: player.id, ...values, ...(email ? { email } : {}) }];
    }),
    removedEntryIds: [...storedPlayerById.keys()].filter((entryId) => !playerIds.has(entryId)),
    reorderedEntryIds: changedOrder.filter((entryId, index) => entryId !== storedOrder[index]),
  };
}
