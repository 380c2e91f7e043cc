import { findSharedBoard } from "@turncard/functions/board/findSharedBoard";
import { readEntries } from "@turncard/functions/outings/outingDocuments";
import { joinOutingCallable } from "@turncard/lib/callables/join";
import { createRound } from "@turncard/lib/scoring/round";
import { computeLeaderboard } from "@turncard/lib/scoring/standings";
import { getFullName } from "@turncard/lib/text/names";
import { chunk, range, uniq } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestOuting, joinGuestSpot } from "../../dev/fixtures/outings";
import { readLeaderboard } from "../../dev/fixtures/readSource";
import { connectScorer, type Scorer } from "../../dev/fixtures/scorers";
import { callAs } from "../../dev/fixtures/server";

const PLAYER_NAMES = range(144).map((index) => `Player ${index}`);
const LOAD_TIMEOUT_MS = 600_000;

test("144 simultaneous joins each get one entry", { timeout: LOAD_TIMEOUT_MS }, async () => {
  const { id: outingId, code } = await createTestOuting({ captain: await createAccount("Maya Ortiz"), players: [] });
  const users = [];
  for (const name of PLAYER_NAMES) users.push(await createAccount(name));

  await Promise.all(
    users.map((user, index) =>
      callAs(user, joinOutingCallable, {
        code,
        displayName: getFullName(user),
        spot: { kind: "foursome", foursome: (index % 36) + 1 },
      }),
    ),
  );

  const entries = await readEntries(outingId);
  expect(entries.map(({ displayName }) => displayName).sort()).toEqual([...PLAYER_NAMES].sort());
});

test("36 foursomes scoring at once lose no score, and the phones and the public board agree", {
  timeout: LOAD_TIMEOUT_MS,
}, async () => {
  const outing = await createTestOuting({ captain: await createAccount("Maya Ortiz"), players: PLAYER_NAMES });
  const foursomes = chunk(await readEntries(outing.id), 4);
  const scorers: Scorer[] = [];
  onTestFinished(async () => void (await Promise.all(scorers.map((scorer) => scorer.close()))));
  for (const [scorerEntry] of foursomes) {
    const user = await createAccount(scorerEntry?.displayName ?? "");
    await joinGuestSpot(outing, user);
    scorers.push(await connectScorer(user));
  }

  await Promise.all(
    scorers.map(async (scorer, index) => {
      for (const hole of [1, 2]) {
        await scorer.saveScores((foursomes[index] ?? []).map((entry) => ({ entry, hole, score: 6 })));
        await scorer.drainQueue();
      }
    }),
  );

  const phoneBoards = await Promise.all(scorers.slice(0, 3).map(({ client }) => readLeaderboard(client, outing.id)));
  expect(uniq(phoneBoards.flatMap(({ gross }) => gross.map(({ toPar, thru }) => `+${toPar} thru ${thru}`)))).toEqual([
    "+3 thru 2",
  ]);
  await expect
    .poll(
      async () => {
        const board = await findSharedBoard(outing.shareToken);
        return board && computeLeaderboard(createRound(board.outing, board.entries, board.scoresByEntryId));
      },
      { timeout: LOAD_TIMEOUT_MS / 2, interval: 500 },
    )
    .toEqual(phoneBoards[0]);
});
