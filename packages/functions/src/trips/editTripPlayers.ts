import {
  addTripPlayersCallable,
  removeTripPlayerCallable,
  setTripHandicapCallable,
} from "@turncard/lib/callables/trips";
import { overrideHandicap } from "@turncard/lib/competitions/tripHandicaps";
import { createTripPlayer } from "@turncard/lib/competitions/tripRoster";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { uniqBy } from "es-toolkit";
import { implementCallable } from "../callables/implementCallable";
import { addGuestMember } from "../groups/members";
import { findPlayerMembers } from "../outings/createPlayerEntries";
import { writeGuestDetails } from "../outings/guestDetails";
import { editTripAsCaptain, readDayRosters, requireTripCapacity, writeTripPlayers } from "./tripDocuments";

/** A player who is already on the trip takes the `handicapIndex` given, if any. */
export const addTripPlayers = implementCallable(addTripPlayersCallable, ({ tripId, players }, { userId }) =>
  editTripAsCaptain(tripId, userId, async (transaction, trip) => {
    const members = await findPlayerMembers(transaction, { groupId: trip.groupId, players, callerId: userId });
    const addedPlayers = players.map(({ name, email, handicapIndex }, index) => {
      const member = members[index] ?? addGuestMember(transaction, trip.groupId, name);
      if (email !== null) writeGuestDetails(transaction, member, { email });
      return createTripPlayer(member, handicapIndex);
    });
    const typedIndexByMemberId = new Map(addedPlayers.map((player) => [player.entryMemberId, player.handicapIndex]));
    const listedPlayers = trip.players.map((player) => {
      const typedIndex = typedIndexByMemberId.get(player.entryMemberId) ?? null;
      return typedIndex === null ? player : overrideHandicap(player, typedIndex);
    });
    const tripPlayers = uniqBy([...listedPlayers, ...addedPlayers], (player) => player.entryMemberId);
    requireTripCapacity(tripPlayers.length);
    writeTripPlayers(transaction, trip, tripPlayers);
    return null;
  }),
);

/** Applies to the days that open from now on. An opened day keeps its strokes. */
export const setTripHandicap = implementCallable(
  setTripHandicapCallable,
  ({ tripId, memberId, handicapIndex }, { userId }) =>
    editTripAsCaptain(tripId, userId, (transaction, trip) => {
      if (trip.players.every((player) => player.memberId !== memberId)) {
        throw new RequestError("notFound", `member ${memberId} is not on trip ${tripId}`);
      }
      const players = trip.players.map((player) =>
        player.memberId === memberId ? overrideHandicap(player, handicapIndex) : player,
      );
      writeTripPlayers(transaction, trip, players);
      return null;
    }),
);

export const removeTripPlayer = implementCallable(removeTripPlayerCallable, ({ tripId, memberId }, { userId }) =>
  editTripAsCaptain(tripId, userId, async (transaction, trip) => {
    const removedPlayer = trip.players.find((player) => player.memberId === memberId);
    const entries = (await readDayRosters(transaction, trip)).flatMap((roster) => roster.entries);
    if (entries.some((entry) => entry.memberId === removedPlayer?.entryMemberId)) {
      throw new RequestError("tripPlayerEntered", `member ${memberId} has an entry in a day of trip ${tripId}`);
    }
    writeTripPlayers(
      transaction,
      trip,
      trip.players.filter((player) => player !== removedPlayer),
    );
    return null;
  }),
);
