import { findSharedBoard } from "@turncard/functions/board/findSharedBoard";
import { readEntries } from "@turncard/functions/outings/outingDocuments";
import { joinOutingCallable } from "@turncard/lib/callables/join";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import type { ScoreDocument } from "@turncard/lib/schema/score";
import { createRound } from "@turncard/lib/scoring/round";
import { computeLeaderboard, type Leaderboard } from "@turncard/lib/scoring/standings";
import { resolveScores } from "@turncard/lib/sync/resolveScores";
import { getFullName } from "@turncard/lib/text/names";
import { createPublicRound, type PublicBoard } from "@turncard/lib/web/publicBoard";
import { buildPublicLink } from "@turncard/lib/web/publicPages";
import { chunk, countBy, noop, range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { getScoresSource } from "@/api/outingSources";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestOuting, joinGuestSpot } from "../../dev/fixtures/outings";
import { connectScorer, type Scorer } from "../../dev/fixtures/scorers";
import { callAs } from "../../dev/fixtures/server";
import { startWebServer } from "../../dev/fixtures/webServer";
import { pollBoard } from "../../packages/web/src/api/pollBoard";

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

/** Keeps a phone's score listener open, and returns a function that gives its current leaderboard. */
function watchOnPhone({ client }: Scorer, outing: Outing, entries: Entry[]): () => Leaderboard {
  let scoreDocuments: ScoreDocument[] = [];
  const observer = {
    onValue(documents: ScoreDocument[]) {
      scoreDocuments = documents;
    },
    onDisconnect: noop,
    onError: console.error,
  };
  onTestFinished(getScoresSource(outing.id).subscribe(client, observer));
  return () => computeLeaderboard(createRound(outing, entries, resolveScores(scoreDocuments)));
}

/** Polls as the public page does, and returns a function that gives its current leaderboard. */
function watchOnWeb(webUrl: string, { shareToken }: Outing): () => Leaderboard | null {
  let latestBoard: PublicBoard | null = null;
  const listener = {
    onBoard(board: PublicBoard | null) {
      latestBoard = board;
    },
    onConnection: noop,
  };
  onTestFinished(pollBoard(buildPublicLink(webUrl, "data", shareToken), listener));
  return () => latestBoard && computeLeaderboard(createPublicRound(latestBoard));
}

/** Counts the gross rows that show each position, score and hole count. */
function countRows(leaderboard: Leaderboard | null): Record<string, number> {
  return countBy(leaderboard?.gross ?? [], ({ position, toPar, thru }) => `${position}: ${toPar} thru ${thru}`);
}

test("36 foursomes scoring at once lose no score on any phone or for any of 100 spectators", {
  timeout: LOAD_TIMEOUT_MS,
}, async () => {
  const outing = await createTestOuting({ captain: await createAccount("Maya Ortiz"), players: PLAYER_NAMES });
  const entries = await readEntries(outing.id);
  const foursomes = chunk(entries, 4);
  const scorers: Scorer[] = [];
  onTestFinished(async () => void (await Promise.all(scorers.map((scorer) => scorer.close()))));
  for (const [scorerEntry] of foursomes) {
    const user = await createAccount(scorerEntry?.displayName ?? "");
    await joinGuestSpot(outing, user);
    scorers.push(await connectScorer(user));
  }
  const { webUrl, stopServer } = await startWebServer(findSharedBoard);
  onTestFinished(stopServer);
  const leaderboardGetters = [
    ...scorers.map((scorer) => watchOnPhone(scorer, outing, entries)),
    ...range(100).map(() => watchOnWeb(webUrl, outing)),
  ];

  // The players of each foursome score 4, 5, 6 and 7 on both holes, whose pars total 9.
  await Promise.all(
    scorers.map(async (scorer, foursomeIndex) => {
      for (const hole of [1, 2]) {
        const foursome = foursomes[foursomeIndex] ?? [];
        await scorer.saveScores(foursome.map((entry, index) => ({ entry, hole, score: 4 + index })));
        await scorer.drainQueue();
      }
    }),
  );

  await expect
    .poll(() => leaderboardGetters.map((getLeaderboard) => countRows(getLeaderboard())), {
      timeout: LOAD_TIMEOUT_MS / 2,
      interval: 2000,
    })
    .toEqual(Array(136).fill({ "T1: -1 thru 2": 36, "T37: 1 thru 2": 36, "T73: 3 thru 2": 36, "T109: 5 thru 2": 36 }));
});
