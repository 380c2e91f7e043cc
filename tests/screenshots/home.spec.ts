import { toCalendarDate } from "@turncard/lib/text/dates";
import { addDays } from "date-fns/addDays";
import { createAccount } from "../../dev/fixtures/accounts";
import { playTestOuting } from "../../dev/fixtures/groups";
import { createTestOuting } from "../../dev/fixtures/outings";
import { SATURDAY_PLAYERS } from "../../dev/seed/seedSaturdaySkins";
import { findButton, findText, setAirplaneMode } from "../e2e/support/actions";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

const LONG_NAME = "Maximiliana Featherstonehaugh-Cholmondeley";

function getRelativeDate(dayOffset: number): string {
  return toCalendarDate(addDays(new Date(), dayOffset));
}

test("Home between, before and after outings", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  await playTestOuting({ captain, details: { name: "Opening Day", date: getRelativeDate(-7) } }, { "Maya Ortiz": 82 });
  const phone = await openPhone({ user: captain });
  await expect(findText(phone, "Another round?")).toBeVisible();
  await captureScreen(phone, "home-between-outings");

  const details = { name: "Monthly Medal", date: getRelativeDate(1) };
  await createTestOuting({ captain, players: SATURDAY_PLAYERS, details });
  await expect(findButton(phone, "Your foursome's strokes")).toBeVisible();
  await captureScreen(phone, "home-upcoming");

  await playTestOuting(
    { captain, details: { game: { type: "skins", stakeCents: 500 } } },
    { "Maya Ortiz": 80, [LONG_NAME]: 74, "Ann Reyes": 77 },
  );
  await expect(findButton(phone, "Settle up")).toBeVisible();
  await captureScreen(phone, "home-final");

  await setAirplaneMode(phone, true);
  await captureScreen(phone, "home-offline");
});
