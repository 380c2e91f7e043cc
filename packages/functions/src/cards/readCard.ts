import { readCardCallable } from "@turncard/lib/callables/cards";
import type { CallableRequest } from "@turncard/lib/callables/defineCallable";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import { cardReadingSchema } from "@turncard/lib/review/cardReading";
import { matchRows } from "@turncard/lib/review/matchRows";
import { getOpenQuestions, reviewCard } from "@turncard/lib/review/reviewCard";
import { type CardPhoto, isReadInProgress } from "@turncard/lib/schema/cardPhoto";
import { getCardMediaKey } from "@turncard/lib/schema/media";
import type { Outing } from "@turncard/lib/schema/outing";
import { computeFoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { createRound } from "@turncard/lib/scoring/round";
import { getScorecardRows } from "@turncard/lib/scoring/scorecardRows";
import { error as logError } from "firebase-functions/logger";
import { checkRateLimits, HOUR_MS, type RateLimit } from "../access/rateLimits";
import { implementCallable } from "../callables/implementCallable";
import { readImage } from "../media/imageStorage";
import { readOuting, requireOpenOuting } from "../outings/outingDocuments";
import {
  createCard,
  getCardReference,
  readFoursomeEntries,
  requireCardEditor,
  requireScorer,
  runCardTransaction,
  writeCard,
} from "./cardDocuments";
import type { CardServices } from "./cardServices";

const READ_LIMIT: RateLimit = { maxCount: LIMITS.cardReadsPerHour, windowMs: HOUR_MS, errorCode: "tooManyCardReads" };

type ReadRequest = CallableRequest<typeof readCardCallable>;
type ReadResult = Pick<CardPhoto, "status" | "failureCode" | "readJson">;

function needsRead(card: CardPhoto): boolean {
  return card.status === "failed" || (card.status === "uploaded" && !isReadInProgress(card, Date.now()));
}

/** Marks the card as being read. Returns false when it has a reading, is confirmed or is being read already. */
function startRead(request: ReadRequest, outing: Outing, userId: string): Promise<boolean> {
  return runCardTransaction(request, async (transaction, storedCard) => {
    const card = storedCard ?? (await createCard(request, userId));
    await requireCardEditor(outing, card, userId);
    if (storedCard && !needsRead(storedCard)) return false;
    const countRead = await checkRateLimits(transaction, `cardRead:${userId}`, [READ_LIMIT]);
    countRead();
    writeCard(transaction, request, { ...card, status: "uploaded", failureCode: null, updatedAt: Date.now() });
    return true;
  });
}

async function readPhoto(request: ReadRequest, outing: Outing, services: CardServices): Promise<ReadResult> {
  const [photo, entries] = await Promise.all([
    readImage(getCardMediaKey(request)),
    readFoursomeEntries(outing.id, request.foursome),
  ]);
  const [foursome] = computeFoursomeProgress(createRound(outing, entries, new Map()));
  if (!foursome) throw new RequestError("playerRemoved", `foursome ${request.foursome} has no entries`);
  const scorecardRows = getScorecardRows(foursome, outing.format);
  const { pars, strokeIndexes } = outing.course;

  const reading = cardReadingSchema.parse(
    await services.readScorecard({ photo, pars, strokeIndexes, playerCount: scorecardRows.length }, outing.id),
  );
  if (reading.rows.length === 0) throw new RequestError("blankScorecard", `card ${request.cardId} has no player rows`);

  const drafts = matchRows(reading, scorecardRows);
  const questions = getOpenQuestions(reviewCard({ reading, drafts, scorecardRows, playOrder: foursome.playOrder }));
  return {
    status: questions.length > 0 ? "needsReview" : "read",
    failureCode: null,
    readJson: JSON.stringify(reading),
  };
}

function toFailedResult(error: unknown): ReadResult {
  if (error instanceof RequestError) return { status: "failed", failureCode: error.code, readJson: null };
  logError("card reader failed", error);
  return { status: "failed", failureCode: "readFailed", readJson: null };
}

export const readCard = implementCallable(readCardCallable, async (request, { userId, services }) => {
  const outing = await readOuting(request.outingId);
  await requireScorer(outing, request.foursome, userId);
  requireOpenOuting(outing);
  if (!(await startRead(request, outing, userId))) return null;

  const result = await readPhoto(request, outing, services).catch(toFailedResult);
  await runCardTransaction(request, async (transaction, card) => {
    // The card may have been typed in or discarded during the read.
    if (card?.status === "uploaded")
      transaction.update(getCardReference(request), { ...result, updatedAt: Date.now() });
  });
  return null;
});
