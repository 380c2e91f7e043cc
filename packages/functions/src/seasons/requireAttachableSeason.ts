import type { SeasonKey } from "@turncard/lib/callables/seasons";
import { findSeasonConflict } from "@turncard/lib/competitions/seasonStandings";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { OutingDetails } from "@turncard/lib/schema/outing";
import type { Transaction } from "firebase-admin/firestore";
import { readDocument } from "../database/documents";
import { getSeasonReference } from "./seasonDocuments";

/** Refuses the request unless an outing with `details` can be attached to the season. It only reads. */
export async function requireAttachableSeason(
  transaction: Transaction,
  { details, ...key }: SeasonKey & { details: OutingDetails },
): Promise<void> {
  const season = await readDocument(getSeasonReference(key), transaction);
  if (season.status === "ended") throw new RequestError("seasonEnded", `season ${season.id} has ended`);
  const conflict = findSeasonConflict(season, details);
  if (conflict) {
    throw new RequestError(conflict, `season ${season.id} excludes format ${details.format}, isSim ${details.isSim}`);
  }
}
