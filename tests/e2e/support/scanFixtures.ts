import type { Page } from "@playwright/test";
import { openCollection, readDocuments } from "@turncard/functions/database/documents";
import { readScores } from "@turncard/functions/outings/outingDocuments";
import { type CardPhoto, getCardCollection } from "@turncard/lib/schema/cardPhoto";
import type { Outing } from "@turncard/lib/schema/outing";
import type { HoleScore } from "@turncard/lib/schema/score";
import type { User } from "@turncard/lib/schema/user";
import { buildCardReading, type CellFixture, type RowFixture } from "@turncard/lib/testing/buildCardReading";
import { compact } from "es-toolkit";
import { createScanOuting, type ScanOuting } from "../../../dev/fixtures/cards";
import { type OutingFixture, readEntryByName } from "../../../dev/fixtures/outings";
import { scriptReader } from "../../../dev/functions/cardServices";
import { SAMPLE_STROKES_BY_NAME } from "../../../dev/reader/sampleCard";
import { openCurrentOuting } from "./actions";
import { test as baseTest, expect } from "./test";

export const { Maya: MAYA_STROKES, Sam: SAM_STROKES, Cal: CAL_STROKES, Jo: JO_STROKES } = SAMPLE_STROKES_BY_NAME;

export const test = baseTest.extend<{ openLeaderboard(user: User): Promise<Page> }>({
  openLeaderboard: ({ openPhone }, provideFixture) =>
    provideFixture(async (user) => {
      const phone = await openPhone({ user });
      await openCurrentOuting(phone);
      return phone;
    }),
});

/** Returns the sample card's rows, with `calRow` as the third. */
export function buildRows(calRow: RowFixture = { cells: CAL_STROKES }): RowFixture[] {
  return [{ cells: MAYA_STROKES }, { cells: SAM_STROKES }, calRow, { cells: JO_STROKES }];
}

/** The other eight holes add up to 39. */
export function buildCalCells(fifthHole: CellFixture): CellFixture[] {
  return [5, 6, 4, 5, fifthHole, 5, 3, 6, 5];
}

export async function createScriptedOuting(
  rows = buildRows(),
  details?: OutingFixture["details"],
): Promise<ScanOuting> {
  const scanOuting = await createScanOuting(details);
  await scriptReader(scanOuting.outing.id, buildCardReading(rows));
  return scanOuting;
}

export async function readHoleScores(outing: Outing, name: string): Promise<HoleScore[]> {
  const { id } = await readEntryByName(outing, name);
  return compact((await readScores(outing.id)).get(id) ?? []);
}

export async function expectPostedStrokes(outing: Outing, name: string, expectedStrokes: number[]): Promise<void> {
  await expect
    .poll(async () => (await readHoleScores(outing, name)).map(({ strokes }) => strokes))
    .toEqual(expectedStrokes);
}

export function readCards(outing: Outing): Promise<CardPhoto[]> {
  return readDocuments(openCollection(getCardCollection(outing.id)));
}
