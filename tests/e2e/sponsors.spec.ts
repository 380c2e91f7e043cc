import { readOuting } from "@turncard/functions/outings/outingDocuments";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestOuting, joinGuestSpot } from "../../dev/fixtures/outings";
import { saveTestSponsor } from "../../dev/fixtures/sponsors";
import { WEB_URL } from "../../dev/functions/webServices";
import {
  findButton,
  findLabel,
  findText,
  openCurrentOuting,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import { chooseLogo, openGameStep, openSponsors, saveSponsor } from "./support/sponsors";
import { expect, test } from "./support/test";
import { openWebPage } from "./support/webPages";

let captain: User;
let outing: Outing;

test.beforeEach(async () => {
  captain = await createAccount("Maya Ortiz");
  outing = await createTestOuting({ captain, players: ["Maya Ortiz", "Sam Whitlock"] });
});

test("a sponsor added with a logo reaches the phone's strip and the web", async ({ openPhone, page }) => {
  const phone = await openPhone({ user: captain });
  await openSponsors(phone);

  await tapButton(phone, "Add sponsor");
  await findLabel(phone, "Sponsor name").fill("Kestrel Motors");
  await chooseLogo(phone);
  await saveSponsor(phone);

  await tapButton(phone, "Back");
  await tapTab(phone, "Leaderboard");
  await expect(findButton(phone, "Presented by Kestrel Motors")).toBeVisible();
  await openWebPage(page, "board", outing);
  const webStrip = page.getByRole("link", { name: "Presented by Kestrel Motors" });
  await expect(webStrip.locator("img")).toHaveJSProperty("naturalWidth", 780);
});

test("a sponsor added in Create Outing presents the new outing", async ({ openPhone }) => {
  const phone = await openPhone({ user: captain });
  await openGameStep(phone);

  await tapButton(phone, "Add sponsor");
  await findLabel(phone, "Sponsor name").fill("Kestrel Motors");
  await chooseLogo(phone);
  await saveSponsor(phone);
  for (const buttonName of ["Next: the players", "Create outing", "Go to leaderboard"])
    await tapButton(phone, buttonName);

  await expect(findButton(phone, "Presented by Kestrel Motors")).toBeVisible();
});

test("a captain changes a sponsor's tier and then removes it", async ({ openPhone }) => {
  await saveTestSponsor(outing, { name: "Corner Bakery" });
  const phone = await openPhone({ user: captain });
  await openSponsors(phone);

  await tapButton(phone, /^Corner Bakery/);
  await tapTab(phone, "Supporting");
  await saveSponsor(phone);
  await expect(findText(phone, "Supporting sponsor")).toBeVisible();

  await tapButton(phone, /^Corner Bakery/);
  await tapButton(phone, "Remove sponsor");
  await tapButton(phone, "Remove");
  await expect(findText(phone, "No sponsors yet")).toBeVisible();
});

test("a save that fails offline keeps the form for another try", async ({ openPhone }) => {
  const phone = await openPhone({ user: captain });
  await openSponsors(phone);
  await tapButton(phone, "Add sponsor");
  await findLabel(phone, "Sponsor name").fill("Corner Bakery");

  await setAirplaneMode(phone, true);
  await tapButton(phone, "Save sponsor");
  await expect(findText(phone, "You're offline. Check your signal and try again.")).toBeVisible();
  await setAirplaneMode(phone, false);
  await saveSponsor(phone);

  expect((await readOuting(outing.id)).sponsors).toMatchObject([{ name: "Corner Bakery" }]);
});

test("a player sees the sponsors but cannot edit them", async ({ openPhone }) => {
  await saveTestSponsor(outing, { name: "Corner Bakery" });
  const player = await createAccount("Sam Whitlock");
  await joinGuestSpot(outing, player);
  const phone = await openPhone({ user: player });
  await openCurrentOuting(phone);

  await tapButton(phone, "Presented by Corner Bakery");

  await expect(findText(phone, "Title sponsor")).toBeVisible();
  await expect(findButton(phone, /^(Add sponsor|Corner Bakery)/)).toHaveCount(0);
});

test("the Invite screen shares a public link without the join code", async ({ openPhone }) => {
  const phone = await openPhone({ user: captain });
  await openCurrentOuting(phone);
  await tapButton(phone, /^Invite and share/);
  const sharedTexts = await phone.evaluateHandle(() => {
    const texts: unknown[] = [];
    navigator.share = async (data) => void texts.push(data?.text);
    return texts;
  });

  await tapButton(phone, "Share Clubhouse TV link");

  await expect
    .poll(() => sharedTexts.jsonValue())
    .toEqual([`Saturday Skins · Clubhouse TV: ${WEB_URL}/tv/${outing.shareToken}`]);
});
