import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { seedSponsors } from "../../dev/seed/seedSponsors";
import { findButton, findLabel, findText, tapButton, tapTab } from "../e2e/support/actions";
import { chooseLogo, openSponsors, saveSponsor } from "../e2e/support/sponsors";
import { test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

test("sponsors and public links on the phone", async ({ openPhone }) => {
  const { outing, maya } = await seedSaturdaySkins();
  const phone = await openPhone({ user: maya });
  await openSponsors(phone);
  await captureScreen(phone, "sponsors-empty");

  await tapButton(phone, "Add sponsor");
  await tapButton(phone, "Save sponsor");
  await captureScreen(phone, "sponsor-new-error");
  await findLabel(phone, "Sponsor name").fill("Featherstonehaugh, Cholmondeley & Daughters Insurance Group");
  await chooseLogo(phone);
  await saveSponsor(phone);

  await seedSponsors(outing);
  await findText(phone, "Nolan's Hardware").first().waitFor();
  await tapButton(phone, /Harbor Savings Bank/);
  await captureScreen(phone, "sponsor-edit");
  await tapButton(phone, "Close");
  await captureScreen(phone, "sponsors");

  await tapButton(phone, "Back");
  await tapTab(phone, "Leaderboard");
  await captureScreen(phone, "leaderboard-sponsor");

  await tapButton(phone, /^Invite and share/);
  await findButton(phone, "Share Sponsors link").scrollIntoViewIfNeeded();
  await captureScreen(phone, "invite-public-links");
});
