import { createAccount } from "../../dev/fixtures/accounts";
import { findButton, findLabel, findText, tapButton, tapTab } from "./support/actions";
import { createTwosome } from "./support/createTwosome";
import { openGroup } from "./support/groupActions";
import { expect, test } from "./support/test";

test("a new group opens with its creator as captain", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Maya Ortiz") });
  await tapTab(phone, "Groups");

  await tapButton(phone, "New group");
  await findLabel(phone, "Group name").fill("Tuesday Nine");
  await tapButton(phone, "Create group");

  await expect(phone.getByRole("heading", { name: "Tuesday Nine" })).toBeVisible();
  await expect(findText(phone, "Captain Maya Ortiz")).toBeVisible();
});

test("a captain renames the group", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).maya });
  await openGroup(phone);

  await tapButton(phone, "Rename group");
  await findLabel(phone, "Group name").fill("Saturday Regulars");
  await tapButton(phone, "Save name");

  await expect(phone.getByRole("heading", { name: "Saturday Regulars" })).toBeVisible();
});

test("a captain makes a member a captain", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).maya });
  await openGroup(phone);
  await tapButton(phone, /^Members and guests/);
  await tapButton(phone, "Sam Whitlock Member");

  await phone.getByRole("switch", { name: /^Captain/ }).click();

  await expect(findText(phone, "Captain · Maya's group")).toBeVisible();
});

test("leaving a group removes it and its outings from the phone", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).maya });
  await openGroup(phone);

  await tapButton(phone, "Leave group");
  await expect(findText(phone, "Sam Whitlock will take over as captain.")).toBeVisible();
  await tapButton(phone, "Leave");

  await expect(findText(phone, "No groups yet")).toBeVisible();
  await tapTab(phone, "Home");
  await expect(findText(phone, "Join or create your first outing.")).toBeVisible();
  await expect(findButton(phone, /Saturday Skins/)).toHaveCount(0);
});
