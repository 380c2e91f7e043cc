import type { SeasonKey } from "@turncard/lib/callables/seasons";
import { findSeasonConflict } from "@turncard/lib/competitions/seasonStandings";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { OutingDetails } from "@turncard/lib/schema/outing";
import type { Season } from "@turncard/lib/schema/season";
import type { Transaction } from "firebase-admin/firestore";
import { readDocument } from "../database/documents";
import { getSeasonReference } from "./seasonDocuments";

interface Attachment extends SeasonKey {
  details: OutingDetails;
}

/** Returns the season, or refuses the request when an outing with `details` cannot count toward it. It only reads. */
export async function requireCompatibleSeason(
  transaction: Transaction,
  { details, ...key }: Attachment,
): Promise<Season> {
  const season = await readDocument(getSeasonReference(key), transaction);
  const conflict = findSeasonConflict(season, details);
  if (conflict) {
    throw new RequestError(conflict, `season ${season.id} excludes format ${details.format}, isSim ${details.isSim}`);
  }
  return season;
}

/** Like `requireCompatibleSeason`, and also refuses a season that has ended. */
export async function requireAttachableSeason(transaction: Transaction, attachment: Attachment): Promise<void> {
  const { id, status } = await requireCompatibleSeason(transaction, attachment);
  if (status === "ended") throw new RequestError("seasonEnded", `season ${id} has ended`);
}
