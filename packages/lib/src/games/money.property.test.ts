import { sumBy } from "es-toolkit";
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

const PARAMETERS = { seed: 20_270_108, numRuns: 60 };
const MAX_PLAYER_COUNT = 11;
const COURSE = { ...PAR_FOUR_COURSE, pars: PAR_FOUR_COURSE.pars.map((_, index) => 3 + (index % 3)) };

interface Documents extends GameDocuments {
  outing: Outing;
  entries: Entry[];
  scoreDocuments: ScoreDocument[];
}

function getFoursome(playerIndex: number): number {
  return Math.floor(playerIndex / 4) + 1;
}

const centsArbitrary = fc.integer({ min: 1, max: 100_000 });
const playerIndexArbitrary = fc.nat(MAX_PLAYER_COUNT - 1);
const holeArbitrary = fc.integer({ min: 1, max: 18 });
const versionArbitrary = fc.record({ ownerId: fc.constantFrom("first", "second"), updatedAt: fc.nat(3) });

const playerArbitrary = fc.record({
  playingHandicap: fc.integer({ min: -4, max: 40 }),
  isInMoney: fc.nat(9).map((roll) => roll !== 5),
  status: fc.nat(9).map((roll): Entry["status"] => (roll === 5 ? "withdrawn" : "active")),
  scores: fc.array(fc.constantFrom<ScoreValue>(2, 3, 4, 5, 6, 7, 11, PICKUP, null), { maxLength: 18, size: "max" }),
});

const junkDocumentArbitrary = fc
  .tuple(
    versionArbitrary,
    playerIndexArbitrary,
    holeArbitrary,
    fc.constantFrom(...junkTypeSchema.options),
    fc.boolean(),
  )
  .map(([version, index, hole, type, isRetracted]) => {
    const event = { type, hole, foursome: getFoursome(index), entryId: `player${index}`, isRetracted };
    return { ...event, ...version, id: `${version.ownerId}_${getJunkEventKey(event)}` };
  });

const wolfDocumentArbitrary = fc
  .tuple(versionArbitrary, playerIndexArbitrary, holeArbitrary, fc.constantFrom("partner", "lone", "blind"))
  .map(([version, index, hole, choice]) => {
    const partnerEntryId = choice === "partner" ? `player${index + 1}` : null;
    const pick = { wolfEntryId: `player${index}`, partnerEntryId, isBlind: choice === "blind" };
    const wolfPick = { foursome: getFoursome(index), hole, pick };
    return { ...wolfPick, ...version, id: `${version.ownerId}_${getWolfPickKey(wolfPick)}` };
  });

function createOutingArbitrary(type: GameType): fc.Arbitrary<Outing> {
  return fc
    .record({
      status: fc.constantFrom("open", "finished"),
      holeRange: fc.constantFrom(...holeRangeSchema.options),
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
    .map((fields) => buildOuting({ ...fields, course: COURSE }));
}

function createDocumentsArbitrary(type: GameType): fc.Arbitrary<Documents> {
  const documentOptions = { selector: ({ id }: { id: string }) => id, maxLength: 50, size: "max" } as const;
  return fc
    .record({
      outing: createOutingArbitrary(type),
      players: fc.array(playerArbitrary, { maxLength: MAX_PLAYER_COUNT, size: "max" }),
      hasTeams: fc.boolean(),
      startHole: holeArbitrary,
      junkDocuments: fc.uniqueArray(junkDocumentArbitrary, documentOptions),
      wolfDocuments: fc.uniqueArray(wolfDocumentArbitrary, documentOptions),
    })
    .map(({ players, hasTeams, startHole, ...documents }) => ({
      ...documents,
      entries: players.map(({ scores: _scores, ...fields }, index) =>
        buildEntry(`player${index}`, {
          ...fields,
          startHole,
          rosterIndex: index,
          foursome: getFoursome(index),
          team: hasTeams ? Math.floor(index / 2) + 1 : null,
        }),
      ),
      scoreDocuments: players.flatMap(({ scores }, index) => buildScoreDocuments(`player${index}`, scores)),
    }));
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
