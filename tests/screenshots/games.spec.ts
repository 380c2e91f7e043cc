import type { Page } from "@playwright/test";
import type { GameType } from "@turncard/lib/schema/gameConfig";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { writeGameRecords } from "../../dev/fixtures/gameRecords";
import { createRandom, generatePlayers, generateScores } from "../../dev/fixtures/generatePlayers";
import { createTestOuting } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { createSkinsOuting } from "../../dev/fixtures/skinsOuting";
import { seedJunk } from "../../dev/seed/seedJunk";
import { SATURDAY_PLAYERS, seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import {
  findButton,
  findLabel,
  findText,
  openCurrentOuting,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "../e2e/support/actions";
import { openGamesTab, openSettleUp } from "../e2e/support/gameActions";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

interface RatedPlayer {
  name: string;
  handicapIndex: number;
  team?: number;
}

const FOURSOME = SATURDAY_PLAYERS.slice(0, 4);
const TEAMS = SATURDAY_PLAYERS.slice(0, 8).map((player, index) => ({ ...player, team: Math.floor(index / 2) + 1 }));

async function createGame(
  type: GameType,
  players: readonly RatedPlayer[],
  thru = 14,
): Promise<{ outing: Outing; maya: User }> {
  const maya = await createAccount("Maya Ortiz");
  const game = { type, stakeCents: type === "vegas" ? 10 : 500 };
  const outing = await createTestOuting({ captain: maya, players, details: { game } });
  const getRandom = createRandom(3);
  const scores = players.map(({ name, handicapIndex }) => [
    name,
    generateScores(HERON_POINT, handicapIndex, getRandom).slice(0, thru),
  ]);
  await writeScores(outing, Object.fromEntries(scores));
  return { outing, maya };
}

async function captureFrom(phone: Page, text: string | RegExp, name: string): Promise<void> {
  await findText(phone, text)
    .first()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, name);
}

test("skins and junk", async ({ openPhone }) => {
  const { outing, maya } = await seedSaturdaySkins();
  await seedJunk(outing);
  const phone = await openPhone({ user: maya });
  await openCurrentOuting(phone);
  await expect(findButton(phone, /^Junk: Greenies: /)).toBeVisible();
  await captureScreen(phone, "games-bands");

  await tapTab(phone, "Score");
  await findLabel(phone, "Greenie for Sam Whitlock").click();
  await captureScreen(phone, "games-junk-chips");

  await tapTab(phone, "Games");
  await captureScreen(phone, "games-skins");
  await captureFrom(phone, "A dashed box", "games-junk");
  await tapButton(phone, "Edit junk");
  await captureScreen(phone, "games-add-junk");
  await tapButton(phone, "Done");

  await tapButton(phone, "Preview Settle Up");
  await captureScreen(phone, "settle-preview");
});

for (const [name, type, players] of [
  ["match-play", "matchPlay", TEAMS],
  ["round-robin", "matchPlay", FOURSOME],
  ["vegas", "vegas", TEAMS],
  ["rabbit", "rabbit", FOURSOME],
  ["best-ball", "bestBall", TEAMS],
  ["sit-out", "vegas", FOURSOME.slice(0, 3)],
] as const) {
  test(`the Games tab for ${name}`, async ({ openPhone }) => {
    const phone = await openPhone({ user: (await createGame(type, players)).maya });
    await openGamesTab(phone);
    await captureScreen(phone, `games-${name}`);
  });
}

test("a nassau", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createGame("nassau", TEAMS)).maya });
  await openGamesTab(phone);
  await captureFrom(phone, "Nassau $5", "games-nassau");
  await tapButton(phone, /Overall/);
  await captureScreen(phone, "games-nassau-bet");
});

test("match strokes before play", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createGame("nassau", TEAMS, 0)).maya });
  await openGamesTab(phone);
  await captureScreen(phone, "games-before-play");
  await tapTab(phone, "Leaderboard");
  await tapButton(phone, /See who gets strokes/);
  await captureFrom(phone, "Nassau strokes", "games-match-strokes");
});

test("wolf", async ({ openPhone }) => {
  const { outing, maya } = await createGame("wolf", FOURSOME, 4);
  await writeGameRecords(outing, {
    wolfPicks: [
      { hole: 1, wolf: "Maya Ortiz", partner: "Cal Foster", isBlind: false },
      { hole: 2, wolf: "Sam Whitlock", partner: null, isBlind: false },
      { hole: 3, wolf: "Cal Foster", partner: null, isBlind: true },
    ],
  });
  const phone = await openPhone({ user: maya });
  await openGamesTab(phone);
  await captureScreen(phone, "games-wolf");
  await tapTab(phone, "Score");
  await findLabel(phone, "Partner with Jo Lindqvist").click();
  await captureScreen(phone, "games-wolf-pick");
  await tapTab(phone, "Manage");
  await captureFrom(phone, "Wolf $5", "games-status-card");
  await tapButton(phone, "Finish outing");
  await captureFrom(phone, "Missing wolf picks", "games-missing-picks");
  await tapButton(phone, /^Foursome 1.*Hole 4$/);
  await captureScreen(phone, "games-add-picks");
});

test("no money", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createSkinsOuting({ game: null })).maya });
  await openGamesTab(phone);
  await captureScreen(phone, "games-empty");
});

test("a field of 144 with a long name", async ({ openPhone }) => {
  const longName = { name: "Maya Featherstonehaugh-Cholmondeley III", handicapIndex: 30 };
  const { outing, maya } = await createGame("stableford", [
    ...FOURSOME.slice(0, 1),
    longName,
    ...generatePlayers(HERON_POINT, 142),
  ]);
  const phone = await openPhone({ user: maya });
  await openGamesTab(phone);
  await captureFrom(phone, "Standings", "games-big-field");
  await finishTestOuting(outing);
  await tapButton(phone, "Settle up");
  await captureFrom(phone, /^Everyone · /, "settle-big-field");
});

test("Settle Up", async ({ openPhone }) => {
  const { outing, maya, sam } = await createSkinsOuting({ junk: [{ type: "greenie", valueCents: 250 }] });
  await writeGameRecords(outing, { junkEvents: [{ type: "greenie", hole: 3, player: "Sam Whitlock" }] });
  await finishTestOuting(outing);
  const payerPhone = await openPhone({ user: sam });
  await openSettleUp(payerPhone);
  await captureScreen(payerPhone, "settle-pay");
  await setAirplaneMode(payerPhone, true);
  await captureScreen(payerPhone, "settle-offline");
  await tapButton(payerPhone, /^Sam Whitlock pays/);
  await captureScreen(payerPhone, "settle-mark-offline");
  await tapButton(payerPhone, "Close");
  await setAirplaneMode(payerPhone, false);
  await tapButton(payerPhone, "Pay with Venmo");
  await captureScreen(payerPhone, "settle-username");
  await tapButton(payerPhone, "Close");
  await tapButton(payerPhone, "I paid another way");
  await expect(findText(payerPhone, "All square")).toBeVisible();
  await captureScreen(payerPhone, "settle-paid");

  const payeePhone = await openPhone({ user: maya });
  await openSettleUp(payeePhone);
  await captureScreen(payeePhone, "settle-collect");
  await tapButton(payeePhone, /^Cal Foster pays/);
  await captureScreen(payeePhone, "settle-mark");
});

test("the Game Guide", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Sam Whitlock") });
  await tapTab(phone, "Guide");
  await captureScreen(phone, "guide");
  await tapButton(phone, /^Nassau/);
  await captureScreen(phone, "guide-nassau");
  await captureFrom(phone, "An example", "guide-nassau-example");
  await tapButton(phone, "Back");
  await tapButton(phone, /^Vegas/);
  await captureFrom(phone, "An example", "guide-vegas-example");
});
