import { updateRosterCallable } from "@turncard/lib/callables/outings";
import { computeRosterChanges, type RosterPlayer, toRosterPlayers } from "@turncard/lib/roster/rosterPlayer";
import type { OutingDetails } from "@turncard/lib/schema/outing";
import type { OutingState } from "@/stores/outingState";
import { useSession } from "./useSession";

/** An editable list of players: a draft in a form, or an outing's entries. */
export interface Roster {
  /** Null before the captain has a group. */
  groupId: string | null;
  details: OutingDetails;
  players: readonly RosterPlayer[];
  /** Rejects when the change was not saved. */
  onChange(players: RosterPlayer[]): unknown;
}

/** Returns the outing's entries as a roster whose every change is saved at once. */
export function useOutingRoster({ outing, entries }: OutingState): Roster {
  const { callFunction } = useSession();
  const players = toRosterPlayers(entries);
  return {
    groupId: outing.groupId,
    details: outing,
    players,
    onChange: (changedPlayers) =>
      callFunction(updateRosterCallable, { outingId: outing.id, ...computeRosterChanges(players, changedPlayers) }),
  };
}
