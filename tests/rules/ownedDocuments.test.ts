import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  canDelete,
  canWrite,
  getAllowedRoles,
  type Role,
  seedDocuments,
  setUpRulesEnvironment,
} from "./rulesEnvironment";

setUpRulesEnvironment();

describe.each(["outings/open", "trips/trip"])("messages of %s", (eventPath) => {
  function createMessagePath(): string {
    return `${eventPath}/messages/${randomUUID()}`;
  }

  function buildMessage(ownerId: Role, overrides: object = {}): object {
    return { ownerId, authorName: `${ownerId} Golfer`, text: "Nice putt", kind: "chat", sentAt: 1, ...overrides };
  }

  test("a message is sent by players and captains", async () => {
    const roles = await getAllowedRoles((role) => canWrite(role, createMessagePath(), buildMessage(role)));

    expect(roles).toEqual(["owner", "partner", "rival", "captain"]);
  });

  test("a message is sent as its owner alone", async () => {
    expect(await getAllowedRoles((role) => canWrite(role, createMessagePath(), buildMessage("owner")))).toEqual([
      "owner",
    ]);
  });

  test("a message cannot have an id that deleteMessage would refuse", async () => {
    expect(await canWrite("owner", `${eventPath}/messages/two words`, buildMessage("owner"))).toBe(false);
  });

  test("no client deletes a message", async () => {
    const path = createMessagePath();
    await seedDocuments({ [path]: buildMessage("owner") });

    expect(await getAllowedRoles((role) => canDelete(role, path))).toEqual([]);
  });

  test("a sent message cannot be edited", async () => {
    const path = createMessagePath();
    await seedDocuments({ [path]: buildMessage("owner") });

    expect(await canWrite("owner", path, { text: "Edited" })).toBe(false);
  });

  test.each([
    [500, true],
    [501, false],
    [0, false],
  ])("a text of %i characters is accepted: %s", async (length, expected) => {
    expect(await canWrite("owner", createMessagePath(), buildMessage("owner", { text: "a".repeat(length) }))).toBe(
      expected,
    );
  });

  test.each([
    { kind: "notice" },
    { kind: "beerCart" },
    { authorName: "owner Golfer" },
    { sentAt: "now" },
    { isPinned: true },
  ])("a captain cannot send %j", async (overrides) => {
    expect(await canWrite("captain", createMessagePath(), buildMessage("captain", overrides))).toBe(false);
  });
});

describe.each([
  {
    path: "users/owner/settings/preferences",
    fields: { venmoUsername: "sam-w" },
    invalidFields: { venmoUsername: "sam&amount=1" },
  },
  { path: "outings/open/alertPreferences/owner", fields: { isEnabled: false }, invalidFields: { isEnabled: "no" } },
])("$path", ({ path, fields, invalidFields }) => {
  const ownedFields = { ...fields, ownerId: "owner" };

  test("is written by its owner alone", async () => {
    expect(await getAllowedRoles((role) => canWrite(role, path, { ...fields, ownerId: role }))).toEqual(["owner"]);
  });

  test("cannot be given to another owner", async () => {
    expect(await canWrite("owner", path, { ...fields, ownerId: "partner" })).toBe(false);
  });

  test("refuses an invalid value", async () => {
    expect(await canWrite("owner", path, { ...ownedFields, ...invalidFields })).toBe(false);
  });

  test("refuses a role or entitlement field", async () => {
    expect(await canWrite("owner", path, { ...ownedFields, isPaid: true, role: "captain" })).toBe(false);
  });
});
