import { createAccount } from "../../dev/fixtures/accounts";
import { writeGameRecords } from "../../dev/fixtures/gameRecords";
import { writeScores } from "../../dev/fixtures/scores";
import { createSkinsOuting } from "../../dev/fixtures/skinsOuting";
import {
  findButton,
  findLabel,
  findText,
  openCurrentOuting,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import { openGamesTab } from "./support/gameActions";
import { expect, test } from "./support/test";

test("the game band follows new scores", async ({ openPhone }) => {
  const { outing, sam } = await createSkinsOuting();
  const phone = await openPhone({ user: sam });
  await openCurrentOuting(phone);
  await expect(findButton(phone, "Skins $5: Maya 3")).toBeVisible();

  await writeScores(outing, { "Cal Foster": [5, 6, 3, 4], "Jo Lindqvist": [5, 6, 4, 4] });

  await expect(findButton(phone, "Skins $5: Maya 3 · 1 carrying to 5")).toBeVisible();
});

test("junk that is tapped offline reaches another phone after reconnecting", async ({ openPhone }) => {
  const { maya, sam } = await createSkinsOuting({ junk: [{ type: "sandie", valueCents: 200 }] });
  const [samPhone, mayaPhone] = await Promise.all([openPhone({ user: sam }), openPhone({ user: maya })]);
  await Promise.all([openGamesTab(samPhone), openCurrentOuting(mayaPhone)]);
  await setAirplaneMode(samPhone, true);

  await tapTab(samPhone, "Score");
  await findLabel(samPhone, "Sandie for Cal Foster").click();
  await tapButton(samPhone, "Save hole 4");
  await tapTab(samPhone, "Leaderboard");
  await expect(findButton(samPhone, "Junk: Sandies: Cal 1")).toBeVisible();
  await setAirplaneMode(samPhone, false);

  await expect(findButton(mayaPhone, "Junk: Sandies: Cal 1")).toBeVisible();
});

test("a player moves a greenie that another scorer recorded", async ({ openPhone }) => {
  const { outing, maya, sam } = await createSkinsOuting({ junk: [{ type: "greenie", valueCents: 200 }] });
  await writeGameRecords(outing, { junkEvents: [{ type: "greenie", hole: 3, player: "Maya Ortiz" }] });
  const samPhone = await openPhone({ user: sam });
  await openGamesTab(samPhone);

  await tapButton(samPhone, "Edit junk");
  await findLabel(samPhone, "Greenie for Cal Foster").click();

  const mayaPhone = await openPhone({ user: maya });
  await openCurrentOuting(mayaPhone);
  await expect(findButton(mayaPhone, "Junk: Greenies: Cal 1")).toBeVisible();
});

test("a lone wolf's win changes another player's running total", async ({ openPhone }) => {
  const { maya, sam } = await createSkinsOuting({ game: { type: "wolf", stakeCents: 100 } });
  const [samPhone, mayaPhone] = await Promise.all([openPhone({ user: sam }), openPhone({ user: maya })]);
  await tapButton(samPhone, "Score hole 4");
  await expect(findText(samPhone, "Jo is the wolf")).toBeVisible();

  await findLabel(samPhone, "Lone wolf").click();
  await tapButton(samPhone, "Decrease score for Jo Lindqvist");
  await tapButton(samPhone, "Save hole 4");

  await openGamesTab(mayaPhone);
  await expect(findLabel(mayaPhone, "Your running total −$2")).toBeVisible();
});

test("the Game Guide works out an example offline", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Sam Whitlock") });
  await tapTab(phone, "Guide");
  await setAirplaneMode(phone, true);

  await tapButton(phone, /^Vegas/);

  await expect(findText(phone, "46 v 65")).toBeVisible();
});
