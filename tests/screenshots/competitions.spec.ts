import { range } from "es-toolkit";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestTrip, playTestDay } from "../../dev/fixtures/trips";
import { seedCompetitions, seedLadder, seedTrip } from "../../dev/seed/seedCompetitions";
import { seedGroupHistory } from "../../dev/seed/seedGroupHistory";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { findBoardRow, findButton, findText, tapButton, tapTab } from "../e2e/support/actions";
import { openGroup } from "../e2e/support/groupActions";
import { test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

const TRIP_ROW_NAME = /^Sandhills Trip (?!·)/;

test("Home and a season", async ({ openPhone }) => {
  const saturdaySkins = await seedSaturdaySkins();
  await seedCompetitions(saturdaySkins, await seedGroupHistory(saturdaySkins));
  const playerPhone = await openPhone({ user: saturdaySkins.sam });
  await findText(playerPhone, /called you out/).waitFor();
  await findButton(playerPhone, /^\d+ Season/).scrollIntoViewIfNeeded();
  await captureScreen(playerPhone, "home-competitions");

  await tapButton(playerPhone, /^Saturday Ladder/);
  await findButton(playerPhone, "Report result").waitFor();
  await captureScreen(playerPhone, "ladder-callout");

  await tapButton(playerPhone, "Report result");
  await playerPhone.getByRole("radio", { name: "Sam Whitlock" }).click();
  await playerPhone.getByRole("checkbox", { name: "3 & 2" }).click();
  await captureScreen(playerPhone, "ladder-result");

  await tapButton(playerPhone, "Post result");
  await findButton(playerPhone, /^Challenge /).waitFor();
  await captureScreen(playerPhone, "ladder");

  const phone = await openPhone({ user: saturdaySkins.maya });
  await openGroup(phone, "Saturday Regulars");
  await findButton(phone, "New season").scrollIntoViewIfNeeded();
  await captureScreen(phone, "group-competitions");

  await tapButton(phone, /^\d+ Season/);
  await captureScreen(phone, "season");

  await findBoardRow(phone, "Sam Whitlock").click();
  await findButton(phone, /^Opening Day.*gross/).waitFor();
  await captureScreen(phone, "season-rounds");
  await tapButton(phone, "Back");

  await tapButton(phone, "Manage season");
  await findButton(phone, /^Rename season/).waitFor();
  await captureScreen(phone, "season-manage");
});

test("a captain's ladder", async ({ openPhone }) => {
  const saturdaySkins = await seedSaturdaySkins();
  await seedLadder(saturdaySkins);
  const phone = await openPhone({ user: saturdaySkins.maya });
  await tapButton(phone, /^Saturday Ladder/);
  await tapTab(phone, "Matches");
  await captureScreen(phone, "ladder-matches");

  await tapButton(phone, "Edit ladder");
  await findButton(phone, "Save ladder").waitFor();
  await captureScreen(phone, "ladder-edit");
  await tapButton(phone, "Back");

  await tapButton(phone, /^Crown champion/);
  await tapButton(phone, "Crown champion");
  await findButton(phone, "Relaunch").waitFor();
  await captureScreen(phone, "ladder-champion");
});

test("a trip", async ({ openPhone }) => {
  const saturdaySkins = await seedSaturdaySkins();
  const { code } = await seedTrip(saturdaySkins);
  const phone = await openPhone({ user: saturdaySkins.maya });
  await tapButton(phone, TRIP_ROW_NAME);
  await findButton(phone, "Open day 3").waitFor();
  await captureScreen(phone, "trip-days");

  await tapTab(phone, "Leaderboard");
  await captureScreen(phone, "trip-leaderboard");
  await findBoardRow(phone, "Sam Whitlock").click();
  await captureScreen(phone, "trip-rounds");
  await tapButton(phone, "Back");

  await tapTab(phone, "Settle Up");
  await captureScreen(phone, "trip-settle-up");

  await tapTab(phone, "Days");
  await tapButton(phone, /^Players/);
  await captureScreen(phone, "trip-players");
  await tapButton(phone, "Back");

  await tapButton(phone, /^Day 4, /);
  await captureScreen(phone, "trip-penciled-day");
  await tapButton(phone, "Back");

  await tapButton(phone, "Open day 3");
  await phone.getByRole("switch", { name: /^Simulator round/ }).click();
  await captureScreen(phone, "trip-open-course");
  await tapButton(phone, "Next: the game");
  await captureScreen(phone, "trip-open-game");
  await tapButton(phone, "Next: the players");
  await captureScreen(phone, "trip-open-players");
  await tapButton(phone, "Open day");
  await findButton(phone, /^Format: /).waitFor();
  await tapButton(phone, /^Invite and share/);
  await captureScreen(phone, "trip-day-invite");
  await tapButton(phone, "Back");
  await tapButton(phone, "Back");
  await captureScreen(phone, "trip-days-live");
  await tapButton(phone, /^Invite and share/);
  await captureScreen(phone, "trip-invite");

  const joinerPhone = await openPhone({ user: saturdaySkins.lena, path: `/join/${code}` });
  await findButton(joinerPhone, "Join Sandhills Trip").waitFor();
  await captureScreen(joinerPhone, "trip-join");
});

test("a week-long trip and an empty one", async ({ openPhone }) => {
  const maya = await createAccount("Maya Ortiz");
  const longName = "Bartholomew Featherstonehaugh-Wellington";
  const trip = await createTestTrip({
    captain: maya,
    players: [longName, "Cal Foster"],
    courseNames: Array(7).fill(""),
  });
  for (const dayNumber of range(1, 8)) {
    await playTestDay(trip, dayNumber, {
      "Maya Ortiz": 84 - dayNumber,
      [longName]: 86 + 2 * dayNumber,
      ...(dayNumber !== 3 && { "Cal Foster": 92 }),
    });
  }
  const phone = await openPhone({ user: maya });
  await tapButton(phone, TRIP_ROW_NAME);
  await tapTab(phone, "Leaderboard");
  await captureScreen(phone, "trip-leaderboard-week");
  await tapButton(phone, "Back");

  await tapButton(phone, "New trip");
  await findButton(phone, "Name the trip").waitFor();
  await captureScreen(phone, "trip-empty");
});
