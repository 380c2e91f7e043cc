import type { CallableImplementation } from "../callables/implementCallable";
import { claimGuest } from "./claimGuest";
import { dismissClaimOffer, getClaimSummary, listClaimOffers } from "./claimOffers";
import { declineClaim, linkGuest } from "./reviewClaim";
import { undoClaim } from "./undoClaim";

export const CLAIM_CALLABLES: CallableImplementation[] = [
  getClaimSummary,
  listClaimOffers,
  dismissClaimOffer,
  claimGuest,
  linkGuest,
  declineClaim,
  undoClaim,
];
