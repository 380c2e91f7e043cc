import { removeSponsorCallable, saveSponsorCallable } from "@turncard/lib/callables/sponsors";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import { type Sponsor, upsertSponsor } from "@turncard/lib/schema/sponsor";
import { difference } from "es-toolkit";
import { refreshBoard } from "../board/refreshBoard";
import { type CallableImplementation, implementCallable } from "../callables/implementCallable";
import { deleteUnusedLogos } from "../media/deleteMedia";
import { retainLogos } from "../media/mediaDocuments";
import { getOutingReference, readOutingAsCaptain, runOutingTransaction } from "../outings/outingDocuments";
import { requireStoredLogos } from "./requireStoredLogos";

/** Also allowed on a finished outing, whose public pages stay up. */
async function updateSponsors(
  outingId: string,
  userId: string,
  update: (sponsors: Sponsor[]) => Sponsor[],
): Promise<void> {
  const { previousOuting, sponsors } = await runOutingTransaction(outingId, async (transaction) => {
    const previousOuting = await readOutingAsCaptain(outingId, userId, transaction);
    const sponsors = update(previousOuting.sponsors);
    if (sponsors.length > LIMITS.sponsorsPerOuting) {
      throw new RequestError("sponsorLimit", `outing ${outingId} already has ${LIMITS.sponsorsPerOuting} sponsors`);
    }
    transaction.update(getOutingReference(outingId), { sponsors });
    retainLogos(transaction, difference(sponsors, previousOuting.sponsors));
    return { previousOuting, sponsors };
  });
  await Promise.all([refreshBoard(outingId), deleteUnusedLogos(previousOuting, sponsors)]);
}

const saveSponsor = implementCallable(saveSponsorCallable, async ({ outingId, sponsor }, { userId, services }) => {
  await requireStoredLogos([sponsor], services);
  await updateSponsors(outingId, userId, (sponsors) => upsertSponsor(sponsors, sponsor));
  return null;
});

const removeSponsor = implementCallable(removeSponsorCallable, async ({ outingId, sponsorId }, { userId }) => {
  await updateSponsors(outingId, userId, (sponsors) => sponsors.filter(({ id }) => id !== sponsorId));
  return null;
});

export const SPONSOR_CALLABLES: CallableImplementation[] = [saveSponsor, removeSponsor];
