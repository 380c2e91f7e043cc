import { joinTripCallable } from "@turncard/lib/callables/trips";
import { freezeHandicap, getDayHandicapIndex } from "@turncard/lib/competitions/tripHandicaps";
import { createTripPlayer, findGuestPlayers, selectLateFoursome } from "@turncard/lib/competitions/tripRoster";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Trip, TripPlayer } from "@turncard/lib/schema/trip";
import type { User } from "@turncard/lib/schema/user";
import type { Transaction } from "firebase-admin/firestore";
import { readUser } from "../access/roles";
import { refreshBoard } from "../board/refreshBoard";
import { implementCallable } from "../callables/implementCallable";
import { claimGuestWithCode } from "../claims/claimGuestWithCode";
import { addUserMember, findUserMember, requireMemberCapacity } from "../groups/members";
import { requireUnreservedName } from "../join/joinChecks";
import { resolveJoinCode } from "../join/joinCodes";
import { buildEntry, getNextRosterIndex, writeRoster } from "../outings/roster";
import { readGroupIndexLookup } from "./frozenHandicaps";
import {
  type DayRoster,
  readDayRosters,
  readTrip,
  requireTripCapacity,
  runTripTransaction,
  writeTripPlayers,
} from "./tripDocuments";

interface JoinRequest {
  tripId: string;
  user: User;
  displayName: string;
  guestMemberId: string | null;
}

type EntryIdentity = Pick<Entry, "memberId" | "userId" | "displayName">;

function hasJoined(trip: Trip, user: User): boolean {
  return trip.players.some((player) => player.userId === user.id);
}

/** Returns the guest whose spot the request takes, if any. Refuses a spot that belongs to someone else. */
function findRequestedGuest(trip: Trip, { user, guestMemberId }: JoinRequest): TripPlayer | undefined {
  if (guestMemberId === null) return undefined;
  const guest = findGuestPlayers(trip.players, user.signUpNameKey).find(
    (player) => player.entryMemberId === guestMemberId,
  );
  if (!guest) {
    throw new RequestError("tripSpotTaken", `member ${guestMemberId} is not a guest spot for user ${user.id}`);
  }
  return guest;
}

function takeGuestEntry({ entries }: DayRoster, guest: TripPlayer, identity: EntryIdentity): Entry[] {
  return entries.map((entry) => (entry.memberId === guest.entryMemberId ? { ...entry, ...identity } : entry));
}

function addLateEntry({ outing, entries }: DayRoster, identity: EntryIdentity, handicapIndex: number | null): Entry[] {
  const spot = { ...selectLateFoursome(entries, outing.holeRange), rosterIndex: getNextRosterIndex(entries) };
  return [...entries, buildEntry(outing, { ...identity, ...spot, handicapIndex })];
}

/** Sets the name of a user who is already on the trip, in its roster and in each of `openRosters`. */
function writePlayerName(
  transaction: Transaction,
  trip: Trip,
  openRosters: readonly DayRoster[],
  { user, displayName }: JoinRequest,
): void {
  const players = trip.players.map((player) =>
    player.userId === user.id && player.name !== displayName
      ? { ...player, name: displayName, hasCustomName: true }
      : player,
  );
  writeTripPlayers(transaction, trip, players);
  for (const { outing, entries } of openRosters) {
    const renamedEntries = entries.map((entry) => (entry.userId === user.id ? { ...entry, displayName } : entry));
    writeRoster(transaction, outing, entries, renamedEntries);
  }
}

/** Adds the user to the roster and to each open day, and returns the outing ids of those days. */
async function writeJoinedPlayer(transaction: Transaction, request: JoinRequest): Promise<string[]> {
  const { tripId, user, displayName } = request;
  const trip = await readTrip(tripId, transaction);
  const rosters = await readDayRosters(transaction, trip);
  const openRosters = rosters.filter(({ outing }) => outing.status === "open");
  const openOutingIds = openRosters.map(({ outing }) => outing.id);

  requireUnreservedName(displayName, trip.players, user);
  if (hasJoined(trip, user)) {
    // A claim that took effect has already linked the spot, which leaves only the name to set.
    writePlayerName(transaction, trip, openRosters, request);
    return openOutingIds;
  }
  const guest = findRequestedGuest(trip, request);
  if (!guest) requireTripCapacity(trip.players.length + 1);

  const existingMember = await findUserMember(trip.groupId, user.id, transaction);
  if (!existingMember) await requireMemberCapacity(trip.groupId, 1, transaction);
  const getGroupIndex = await readGroupIndexLookup(
    transaction,
    trip.groupId,
    existingMember ? [existingMember.id] : [],
  );
  const member = existingMember ?? addUserMember(transaction, trip.groupId, user);

  const joinedPlayer: TripPlayer = {
    ...createTripPlayer(member, guest?.handicapIndex),
    simHandicapIndex: guest?.simHandicapIndex ?? null,
    name: displayName,
    hasCustomName: displayName !== member.name,
    replacedGuestId: request.guestMemberId,
  };
  // Before the first day opens there is no index to freeze yet.
  const player = rosters.length > 0 ? freezeHandicap(joinedPlayer, getGroupIndex) : joinedPlayer;
  writeTripPlayers(transaction, trip, [...trip.players.filter((candidate) => candidate !== guest), player]);

  const identity = { memberId: member.id, userId: user.id, displayName };
  for (const roster of openRosters) {
    const entries = guest
      ? takeGuestEntry(roster, guest, identity)
      : addLateEntry(roster, identity, getDayHandicapIndex(player, roster.outing.isSim));
    writeRoster(transaction, roster.outing, roster.entries, entries);
  }
  return openOutingIds;
}

async function claimTripGuest(request: JoinRequest): Promise<void> {
  const trip = await readTrip(request.tripId);
  requireUnreservedName(request.displayName, trip.players, request.user);
  const guest = hasJoined(trip, request.user) ? undefined : findRequestedGuest(trip, request);
  if (guest) await claimGuestWithCode({ user: request.user, groupId: trip.groupId, memberId: guest.entryMemberId });
}

/** Idempotent: a user who is already on the trip gets no second spot. */
export const joinTrip = implementCallable(joinTripCallable, async ({ code, ...choices }, { userId }) => {
  const user = await readUser(userId);
  const { kind, id: tripId } = await resolveJoinCode(code, user);
  if (kind !== "trip") throw new RequestError("unknownCode", `join code ${code} has kind ${kind}, expected trip`);

  const request = { ...choices, tripId, user };
  await claimTripGuest(request);
  const outingIds = await runTripTransaction(tripId, (transaction) => writeJoinedPlayer(transaction, request));
  await Promise.all(outingIds.map((outingId) => refreshBoard(outingId)));
  return null;
});
