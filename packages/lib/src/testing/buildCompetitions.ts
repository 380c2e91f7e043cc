import { indexMembers, type MemberById } from "../competitions/linkedMembers";
import { createTripPlayer } from "../competitions/tripRoster";
import type { Member } from "../schema/group";
import type { LinkedMember } from "../schema/linkedMember";
import type { PlayerResult } from "../schema/outingResult";
import type { TripDay, TripPlayer } from "../schema/trip";

function buildGuest(id: string): Member {
  return { id, groupId: "group", name: id, nameKey: id, userId: null, mergedIntoMemberId: null };
}

/** Each key of `overridesById` is a member's id and name. */
export function buildMemberIndex(overridesById: Record<string, Partial<Member>>): MemberById {
  return indexMembers(Object.entries(overridesById).map(([id, overrides]) => ({ ...buildGuest(id), ...overrides })));
}

/** Each of `ids` is a member id, a user id and a name. */
export function buildRungs(...ids: string[]): LinkedMember[] {
  return ids.map((id) => ({ memberId: id, userId: id, name: id }));
}

export function buildTripPlayer(id: string, overrides: Partial<TripPlayer> = {}): TripPlayer {
  return { ...createTripPlayer(buildGuest(id)), ...overrides };
}

export function buildTripDay(id: string, overrides: Partial<TripDay> = {}): TripDay {
  return { id, courseName: null, date: null, status: "penciled", isSim: false, outingId: null, ...overrides };
}

/** Returns a complete 18 holes off scratch. */
export function buildPlayerResult(id: string, toPar: number, overrides: Partial<PlayerResult> = {}): PlayerResult {
  const totals = { grossStrokes: 72 + toPar, grossToPar: toPar, netToPar: toPar, thru: 18 };
  return { entryId: id, memberId: id, name: id, ...totals, isComplete: true, isWithdrawn: false, ...overrides };
}
