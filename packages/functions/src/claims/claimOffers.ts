import {
  type ClaimOffer,
  dismissClaimOfferCallable,
  getClaimSummaryCallable,
  listClaimOffersCallable,
} from "@turncard/lib/callables/claims";
import { isClaimRefused } from "@turncard/lib/claims/claimRules";
import { compact, mapAsync, orderBy, sumBy } from "es-toolkit";
import { readGroup, readUser } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument, readDocument } from "../database/documents";
import { getMemberReference, runGroupTransaction } from "../groups/groupDocuments";
import { getOutingReference } from "../outings/outingDocuments";
import {
  type Claimant,
  type ClaimCandidate,
  checkApprovalRequired,
  findClaimCandidates,
  isVerifiedGuest,
  readClaimant,
} from "./claimCandidates";
import { getClaimReference, markClaimsUpdated } from "./claimDocuments";
import { openKnownGuests } from "./knownGuests";

const LISTED_OUTING_COUNT = 3;

async function getOfferState(claimant: Claimant, { guest, claim }: ClaimCandidate): Promise<ClaimOffer["state"]> {
  if (isClaimRefused(claim)) return "refused";
  if (!(await checkApprovalRequired(claimant, guest))) return "immediate";
  return claim ? "pending" : "needsApproval";
}

async function createOffer(claimant: Claimant, candidate: ClaimCandidate): Promise<ClaimOffer | undefined> {
  const { guest, entries } = candidate;
  const [group, state, storedOutings] = await Promise.all([
    readGroup(guest.groupId),
    getOfferState(claimant, candidate),
    mapAsync(entries, (entry) => findDocument(getOutingReference(entry.outingId))),
  ]);
  const latestOutings = orderBy(compact(storedOutings), ["date", "createdAt"], ["desc"]).slice(0, LISTED_OUTING_COUNT);
  const [latestOuting] = latestOutings;
  if (!latestOuting) return undefined;

  const canSeeDetails = isVerifiedGuest(claimant, guest) || claimant.accessibleGroupIds.includes(group.id);
  return {
    groupId: group.id,
    guestId: guest.id,
    state,
    roundCount: entries.length,
    latestMonth: latestOuting.date.slice(0, "YYYY-MM".length),
    details: canSeeDetails ? { groupName: group.name, guestName: guest.name, latestOutings } : null,
  };
}

export const listClaimOffers = implementCallable(listClaimOffersCallable, async (_request, { userId }) => {
  const claimant = await readClaimant(await readUser(userId));
  const candidates = await findClaimCandidates(claimant);
  return compact(await mapAsync(candidates, (candidate) => createOffer(claimant, candidate)));
});

export const getClaimSummary = implementCallable(getClaimSummaryCallable, async (_request, { userId }) => {
  const candidates = await findClaimCandidates(await readClaimant(await readUser(userId)));
  return {
    claimableRoundCount: sumBy(candidates, ({ claim, entries }) => (claim ? 0 : entries.length)),
    pendingRoundCount: sumBy(candidates, ({ claim, entries }) => (claim?.status === "pending" ? entries.length : 0)),
  };
});

/** Also withdraws the user's pending request for that guest. */
export const dismissClaimOffer = implementCallable(dismissClaimOfferCallable, async (request, { userId }) => {
  const { id, groupId } = await readDocument(getMemberReference(request.groupId, request.guestId));
  const claimReference = getClaimReference({ ...request, userId });
  const knownGuestReference = openKnownGuests(userId).doc(id);
  await runGroupTransaction(groupId, async (transaction) => {
    const claim = await findDocument(claimReference, transaction);
    const knownGuest = await findDocument(knownGuestReference, transaction);
    const isFormerMember = knownGuest !== undefined && knownGuest.relation !== "namesake";
    const relation = isFormerMember ? "dismissedFormerMember" : "namesake";

    if (claim?.status === "pending") transaction.delete(claimReference);
    transaction.set(knownGuestReference, { id, groupId, relation });
  });
  await markClaimsUpdated(userId);
  return null;
});
