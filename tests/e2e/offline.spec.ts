import type { Page } from "@playwright/test";
import { FUNCTIONS_URL, getUrl } from "../../dev/backend/environment";
import {
  findBoardRow,
  findButton,
  findText,
  openCurrentOuting,
  restartApp,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import { createTwosome } from "./support/createTwosome";
import { expect, test } from "./support/test";

const BIRDIE_ROW_NAME = "1, Sam Whitlock, 2 under, thru 1";

async function saveBirdie(phone: Page): Promise<void> {
  await tapButton(phone, "Score hole 1");
  await tapButton(phone, "Decrease score for Sam Whitlock");
  await tapButton(phone, "Save hole 1");
  await findButton(phone, "Save hole 2").waitFor();
}

/** Waits until the outing's documents are in the phone's storage, which is written at most once a second. */
async function waitForSavedOuting(phone: Page): Promise<void> {
  await phone.waitForFunction(() => {
    const keys = Object.keys(localStorage);
    return [/:outings\/[^/]+$/, /:groups\/[^/]+$/, /\/entries\?/, /\/scores\?/].every((pattern) =>
      keys.some((key) => pattern.test(key)),
    );
  });
}

test("a score saved in airplane mode shows at once, marked as saved on this phone", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).sam });
  await waitForSavedOuting(phone);
  await setAirplaneMode(phone, true);

  await saveBirdie(phone);
  await tapTab(phone, "Leaderboard");

  await expect(findBoardRow(phone, "Sam Whitlock")).toHaveAccessibleName(BIRDIE_ROW_NAME);
  await expect(findText(phone, "Offline · 2 scores saved on this phone")).toBeVisible();
});

test("a score saved in airplane mode survives a restart and arrives after reconnecting", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  const phone = await openPhone({ user: sam });
  const otherPhone = await openPhone({ user: maya });
  await openCurrentOuting(otherPhone);
  await waitForSavedOuting(phone);
  await setAirplaneMode(phone, true);
  await saveBirdie(phone);
  await restartApp(phone);
  await findButton(phone, "Score hole 2").waitFor();
  await expect(findBoardRow(otherPhone, "Sam Whitlock")).toHaveAccessibleName("Sam Whitlock, no score yet");

  await setAirplaneMode(phone, false);

  await expect(findBoardRow(otherPhone, "Sam Whitlock")).toHaveAccessibleName(BIRDIE_ROW_NAME);
});

test("the last board stays, marked offline, when the database is unreachable", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).sam });
  await waitForSavedOuting(phone);

  await phone.route(`${getUrl("firestore")}/**`, (route) => route.abort());
  await restartApp(phone);
  await openCurrentOuting(phone);

  await expect(findText(phone, "Offline · showing the last update")).toBeVisible();
  await expect(findBoardRow(phone, "Maya Ortiz")).toBeVisible();
});

test("a score arrives while the functions are down", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  const phone = await openPhone({
    user: sam,
    preparePage: (page) => page.route(`${FUNCTIONS_URL}/**`, (route) => route.abort()),
  });
  const otherPhone = await openPhone({ user: maya });
  await openCurrentOuting(otherPhone);

  await saveBirdie(phone);

  await expect(findBoardRow(otherPhone, "Sam Whitlock")).toHaveAccessibleName(BIRDIE_ROW_NAME);
});

test("a score arrives after the connection is cut during its commit", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  const phone = await openPhone({
    user: sam,
    preparePage: (page) => page.route(/documents:commit/, (route) => route.abort(), { times: 2 }),
  });
  const otherPhone = await openPhone({ user: maya });
  await openCurrentOuting(otherPhone);

  await saveBirdie(phone);

  await expect(findBoardRow(otherPhone, "Sam Whitlock")).toHaveAccessibleName(BIRDIE_ROW_NAME);
});
