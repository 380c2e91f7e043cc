import { isApprovalRequired } from "@turncard/lib/claims/claimRules";
import type { Claim } from "@turncard/lib/schema/claim";
import type { Entry } from "@turncard/lib/schema/entry";
import { getMemberCollection, isUnclaimedGuest, type Member, memberSchema } from "@turncard/lib/schema/group";
import type { User } from "@turncard/lib/schema/user";
import { compact, flatMapAsync, intersectionBy, mapAsync, uniq, uniqBy } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { findDocument, openCollection, openCollectionGroup, readDocuments } from "../database/documents";
import { getMemberReference, readUserGroups } from "../groups/groupDocuments";
import { readMemberEntries } from "../groups/memberEntries";
import { findUserMember } from "../groups/members";
import { isMemberOwedMoney } from "../settlement/isMemberOwedMoney";
import { readGuestEmails, readUserClaims } from "./claimDocuments";
import { openKnownGuests } from "./knownGuests";

/** Bounds the reads for a common name. Dismissing an offer makes room for the next one. */
const MAX_NAME_ONLY_OFFER_COUNT = 10;

/** What connects a user to guests, apart from their name. */
export interface Claimant {
  user: User;
  /** The groups that the user is in or has entered a code of. */
  accessibleGroupIds: string[];
  /** Guests with the user's email, and members that the user had before leaving a group. */
  verifiedGuests: Pick<Member, "id" | "groupId">[];
  /** Guests not to offer: dismissed namesakes, and former members of groups that the user has not rejoined. */
  hiddenGuestIds: string[];
}

export interface ClaimCandidate {
  guest: Member;
  entries: Entry[];
  claim: Claim | undefined;
}

export async function readClaimant(user: User): Promise<Claimant> {
  const [groups, guestEmails, knownGuests] = await Promise.all([
    readUserGroups(user.id),
    readGuestEmails(user.email),
    readDocuments(openKnownGuests(user.id)),
  ]);
  const accessibleGroupIds = groups.map((group) => group.id);
  return {
    user,
    accessibleGroupIds,
    verifiedGuests: [...guestEmails, ...knownGuests.filter(({ relation }) => relation === "formerMember")],
    hiddenGuestIds: knownGuests
      .filter(({ relation, groupId }) => relation !== "formerMember" || !accessibleGroupIds.includes(groupId))
      .map(({ id }) => id),
  };
}

export function isVerifiedGuest({ verifiedGuests }: Claimant, guest: Member): boolean {
  return verifiedGuests.some(({ id }) => id === guest.id);
}

function filterGuestsByName(members: Query<Member>, nameKey: string): Query<Member> {
  return members.where("nameKey", "==", nameKey).where("userId", "==", null).where("mergedIntoMemberId", "==", null);
}

function readGroupGuestsByName(groupId: string, nameKey: string): Promise<Member[]> {
  return readDocuments(filterGuestsByName(openCollection(getMemberCollection(groupId)), nameKey));
}

export async function checkApprovalRequired(claimant: Claimant, guest: Member): Promise<boolean> {
  const [namesakes, isOwedMoney] = await Promise.all([
    readGroupGuestsByName(guest.groupId, guest.nameKey),
    isMemberOwedMoney(guest.id),
  ]);
  return isApprovalRequired({
    isIdentityVerified: isVerifiedGuest(claimant, guest),
    hasGroupAccess: claimant.accessibleGroupIds.includes(guest.groupId),
    hasNamesake: namesakes.length > 1,
    isOwedMoney,
  });
}

/** Returns the entries that the account already has in the group. */
export async function readUserEntries(groupId: string, userId: string): Promise<Entry[]> {
  const member = await findUserMember(groupId, userId);
  return member ? readMemberEntries([member.id]) : [];
}

export function hasSharedOuting(firstEntries: readonly Entry[], secondEntries: readonly Entry[]): boolean {
  return intersectionBy(firstEntries, secondEntries, (entry) => entry.outingId).length > 0;
}

async function readMatchingGuests(claimant: Claimant): Promise<Member[]> {
  const { user, accessibleGroupIds, verifiedGuests, hiddenGuestIds } = claimant;
  const allNamesakes = filterGuestsByName(openCollectionGroup("members", memberSchema), user.signUpNameKey);
  const guestLists = await Promise.all([
    mapAsync(verifiedGuests, ({ groupId, id }) => findDocument(getMemberReference(groupId, id))),
    flatMapAsync(accessibleGroupIds, (groupId) => readGroupGuestsByName(groupId, user.signUpNameKey)),
    readDocuments(allNamesakes.limit(MAX_NAME_ONLY_OFFER_COUNT + hiddenGuestIds.length)),
  ]);
  return uniqBy(compact(guestLists.flat()), (guest) => guest.id).filter(
    (guest) => isUnclaimedGuest(guest) && !hiddenGuestIds.includes(guest.id),
  );
}

/** Returns the guests with rounds who may be the claimant: verified ones, then their own groups', then all others. */
export async function findClaimCandidates(claimant: Claimant): Promise<ClaimCandidate[]> {
  const { user, accessibleGroupIds } = claimant;
  const guests = await readMatchingGuests(claimant);
  if (guests.length === 0) return [];

  const sharedGroupIds = uniq(guests.map((guest) => guest.groupId)).filter((id) => accessibleGroupIds.includes(id));
  const [claims, guestEntries, userEntries] = await Promise.all([
    readUserClaims(user.id),
    readMemberEntries(guests.map((guest) => guest.id)),
    flatMapAsync(sharedGroupIds, (groupId) => readUserEntries(groupId, user.id)),
  ]);
  return guests
    .map((guest) => ({
      guest,
      entries: guestEntries.filter((entry) => entry.memberId === guest.id),
      claim: claims.find((claim) => claim.guestId === guest.id),
    }))
    .filter(({ entries }) => entries.length > 0 && !hasSharedOuting(entries, userEntries));
}
