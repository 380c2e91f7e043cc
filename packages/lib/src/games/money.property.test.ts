import { range, sumBy } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { Entry } from "../schema/entry";
import { type GameType, gameTypeSchema, junkTypeSchema } from "../schema/gameConfig";
import { getJunkEventKey } from "../schema/junkEvent";
import type { Account } from "../schema/ledger";
import { holeRangeSchema, type Outing } from "../schema/outing";
import { PICKUP, type ScoreDocument, type ScoreValue } from "../schema/score";
import { getWolfPickKey } from "../schema/wolfPick";
import { createRound } from "../scoring/round";
import { createAccounts } from "../settlement/accounts";
import { applyTransfers, computeTransfers } from "../settlement/transfers";
import { resolveScores } from "../sync/resolveScores";
import { buildEntry, buildOuting, buildScoreDocuments } from "../testing/buildDocuments";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import { type GameDocuments, resolveGameRecords } from "./gameRecords";
import { computeMoney } from "./money";

const PARAMETERS = { seed: 20_270_108, numRuns: 100 };
const MAX_FOURSOME_COUNT = 3;
const MAX_FOURSOME_SIZE = 5;
const COURSE = { ...PAR_FOUR_COURSE, pars: PAR_FOUR_COURSE.pars.map((_, index) => 3 + (index % 3)) };

interface Documents extends GameDocuments {
  outing: Outing;
  entries: Entry[];
  scoreDocuments: ScoreDocument[];
}

function getEntryId(foursome: number, teeIndex: number): string {
  return `player${foursome}-${teeIndex}`;
}

const centsArbitrary = fc.integer({ min: 1, max: 100_000 });
const holeArbitrary = fc.integer({ min: 1, max: 18 });
const recordArbitrary = fc.record({
  ownerId: fc.constantFrom("first", "second"),
  updatedAt: fc.nat(3),
  hole: holeArbitrary,
  foursome: fc.integer({ min: 1, max: MAX_FOURSOME_COUNT }),
  teeIndex: fc.nat(MAX_FOURSOME_SIZE - 1),
});

const playerArbitrary = fc.record({
  playingHandicap: fc.integer({ min: -4, max: 40 }),
  isInMoney: fc.nat(9).map((roll) => roll !== 5),
  status: fc.nat(9).map((roll): Entry["status"] => (roll === 5 ? "withdrawn" : "active")),
  scores: fc.array(fc.constantFrom<ScoreValue>(2, 3, 4, 5, 6, 7, 11, PICKUP, null), { maxLength: 18, size: "max" }),
});

const foursomeArbitrary = fc.record({
  players: fc
    .constantFrom(4, 4, 4, 1, 2, 3, MAX_FOURSOME_SIZE)
    .chain((size) => fc.array(playerArbitrary, { minLength: size, maxLength: size })),
  hasTeams: fc.constantFrom(true, true, false),
  startHole: holeArbitrary,
});

const junkDocumentArbitrary = fc
  .tuple(recordArbitrary, fc.constantFrom(...junkTypeSchema.options), fc.boolean())
  .map(([{ teeIndex, ...fields }, type, isRetracted]) => {
    const event = { ...fields, type, entryId: getEntryId(fields.foursome, teeIndex), isRetracted };
    return { ...event, id: `${event.ownerId}_${getJunkEventKey(event)}` };
  });

const wolfDocumentArbitrary = fc
  .tuple(recordArbitrary, fc.constantFrom("partner", "lone", "blind"))
  .map(([{ teeIndex, ...fields }, choice]) => {
    const wolfEntryId = getEntryId(fields.foursome, teeIndex);
    const partnerEntryId = choice === "partner" ? getEntryId(fields.foursome, teeIndex + 1) : null;
    const wolfPick = { ...fields, pick: { wolfEntryId, partnerEntryId, isBlind: choice === "blind" } };
    return { ...wolfPick, id: `${wolfPick.ownerId}_${getWolfPickKey(wolfPick)}` };
  });

function createOutingArbitrary(type: GameType): fc.Arbitrary<Outing> {
  return fc
    .record({
      status: fc.constantFrom("open", "finished"),
      holeRange: fc.constantFrom(...holeRangeSchema.options),
      ignoredHoles: fc.oneof(fc.constant<number[]>([]), fc.subarray(range(1, 19))),
      game: fc.record({
        type: fc.constant(type),
        stakeCents: centsArbitrary,
        payout: fc.constantFrom("perSkin", "pot"),
        pressRule: fc.constantFrom("auto", "none"),
      }),
      junk: centsArbitrary.map((valueCents) =>
        junkTypeSchema.options.map((junkType) => ({ type: junkType, valueCents })),
      ),
    })
    .map((fields) =>
      buildOuting({ ...fields, course: COURSE, format: type === "scramble" ? "scramble" : "strokePlay" }),
    );
}

function createDocumentsArbitrary(type: GameType): fc.Arbitrary<Documents> {
  const documentOptions = { selector: ({ id }: { id: string }) => id, maxLength: 50, size: "max" } as const;
  return fc
    .record({
      outing: createOutingArbitrary(type),
      foursomes: fc.array(foursomeArbitrary, { minLength: 1, maxLength: MAX_FOURSOME_COUNT }),
      junkDocuments: fc.uniqueArray(junkDocumentArbitrary, documentOptions),
      wolfDocuments: fc.uniqueArray(wolfDocumentArbitrary, documentOptions),
    })
    .map(({ foursomes, ...documents }) => {
      const roster = foursomes.flatMap(({ players, hasTeams, startHole }, foursomeIndex) =>
        players.map((player, teeIndex) => ({
          ...player,
          id: getEntryId(foursomeIndex + 1, teeIndex),
          foursome: foursomeIndex + 1,
          team: hasTeams ? 2 * foursomeIndex + 1 + (teeIndex % 2) : null,
          startHole,
        })),
      );
      return {
        ...documents,
        entries: roster.map(({ id, scores: _scores, ...fields }, rosterIndex) =>
          buildEntry(id, { ...fields, rosterIndex }),
        ),
        scoreDocuments: roster.flatMap(({ id, scores }) => buildScoreDocuments(id, scores)),
      };
    });
}

function createShuffleArbitrary<Item>(items: readonly Item[]): fc.Arbitrary<Item[]> {
  return fc.shuffledSubarray([...items], { minLength: items.length });
}

function computeAccounts({ outing, entries, scoreDocuments, ...documents }: Documents): Account[] {
  const round = createRound(outing, entries, resolveScores(scoreDocuments));
  return createAccounts(entries, computeMoney(round, outing, resolveGameRecords(documents, entries)).balanceItems);
}

describe.each(gameTypeSchema.options)("%s with junk", (type) => {
  const documentsArbitrary = createDocumentsArbitrary(type);

  test("gives balances in whole cents that sum to zero", () => {
    const property = fc.property(documentsArbitrary, (documents) => {
      const accounts = computeAccounts(documents);

      expect(accounts.filter((account) => !Number.isInteger(account.balanceCents))).toEqual([]);
      expect(sumBy(accounts, (account) => account.balanceCents)).toBe(0);
    });
    fc.assert(property, PARAMETERS);
  });

  test("pays and charges nothing to a player with no score", () => {
    const property = fc.property(documentsArbitrary, (documents) => {
      const entries = [...documents.entries, buildEntry("absent", { rosterIndex: documents.entries.length })];

      const accounts = computeAccounts({ ...documents, entries });

      expect(accounts.find((account) => account.id === "absent")?.items).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test("gives transfers that clear every balance", () => {
    const property = fc.property(documentsArbitrary, (documents) => {
      const accounts = computeAccounts(documents);

      const remainingBalances = applyTransfers(accounts, computeTransfers(accounts));

      expect(remainingBalances.filter((balance) => balance.balanceCents !== 0)).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test("does not depend on the order in which documents arrive", () => {
    const orderingsArbitrary = documentsArbitrary.chain((documents) =>
      fc.record({
        documents: fc.constant(documents),
        scoreDocuments: createShuffleArbitrary(documents.scoreDocuments),
        junkDocuments: createShuffleArbitrary(documents.junkDocuments),
        wolfDocuments: createShuffleArbitrary(documents.wolfDocuments),
      }),
    );
    const property = fc.property(orderingsArbitrary, ({ documents, ...shuffledDocuments }) => {
      expect(computeAccounts({ ...documents, ...shuffledDocuments })).toEqual(computeAccounts(documents));
    });
    fc.assert(property, PARAMETERS);
  });
});
