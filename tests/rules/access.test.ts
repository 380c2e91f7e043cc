import { where } from "firebase/firestore";
import { beforeAll, describe, expect, test } from "vitest";
import {
  canDelete,
  canGet,
  canList,
  canWrite,
  getAllowedRoles,
  type Role,
  seedDocuments,
  setUpRulesEnvironment,
} from "./rulesEnvironment";

const MEMBERS: Role[] = ["owner", "partner", "rival", "member", "captain"];
const PARTICIPANTS: Role[] = ["owner", "partner", "rival", "captain"];

/** One document of every collection that only functions write, and the roles that may read it. */
const READERS_BY_SERVER_PATH: Record<string, Role[]> = {
  "users/owner": ["owner"],
  "users/owner/handicaps/outdoor": ["owner"],
  "users/owner/knownGuests/id": [],
  "users/owner/removals/id": [],
  "users/owner/pushTokens/id": [],
  "groups/group": MEMBERS,
  "groups/group/members/id": MEMBERS,
  "groups/group/courses/id": MEMBERS,
  "groups/group/handicaps/id": MEMBERS,
  "groups/group/results/id": MEMBERS,
  "groups/group/seasons/id": MEMBERS,
  "groups/group/ladders/id": MEMBERS,
  "groups/group/ladders/id/challenges/id": MEMBERS,
  "groups/group/claims/id": ["captain"],
  "groups/group/guestEmails/id": [],
  "outings/open": MEMBERS,
  "outings/open/entries/ownerEntry": MEMBERS,
  "outings/open/cards/id": MEMBERS,
  "outings/open/ledger/id": PARTICIPANTS,
  "outings/open/payments/id": PARTICIPANTS,
  "outings/open/messageReports/id": ["captain"],
  "trips/trip": MEMBERS,
  "trips/trip/ledger/id": PARTICIPANTS,
  "trips/trip/payments/id": PARTICIPANTS,
  "trips/trip/messageReports/id": ["captain"],
  "signInCodes/id": [],
  "joinCodes/K7RM4X": [],
  "rateLimits/id": [],
  "boards/open": [],
  "media/id": [],
  "outingTombstones/id": [],
  "entitlements/owner": [],
};

const READERS_BY_CLIENT_PATH: Record<string, Role[]> = {
  "users/owner/settings/preferences": ["owner"],
  "outings/open/scores/id": MEMBERS,
  "outings/open/junkEvents/id": MEMBERS,
  "outings/open/wolfPicks/id": MEMBERS,
  "outings/open/alertPreferences/owner": ["owner"],
  "outings/open/messages/id": PARTICIPANTS,
  "trips/trip/messages/id": PARTICIPANTS,
};

const READERS_BY_PATH = { ...READERS_BY_SERVER_PATH, ...READERS_BY_CLIENT_PATH };

setUpRulesEnvironment();
beforeAll(() =>
  seedDocuments(Object.fromEntries(Object.keys(READERS_BY_PATH).map((path) => [path, { ownerId: "owner" }]))),
);

test.each(Object.entries(READERS_BY_PATH))("%s is readable by %j", async (path, expectedRoles) => {
  expect(await getAllowedRoles((role) => canGet(role, path))).toEqual(expectedRoles);
});

describe.each(Object.keys(READERS_BY_SERVER_PATH))("%s", (path) => {
  test("is updated by no client", async () => {
    expect(await getAllowedRoles((role) => canWrite(role, path, { ownerId: role }))).toEqual([]);
  });

  test("has no sibling created by a client", async () => {
    expect(await getAllowedRoles((role) => canWrite(role, `${path}Sibling`, { ownerId: role }))).toEqual([]);
  });

  test("is deleted by no client", async () => {
    expect(await getAllowedRoles((role) => canDelete(role, path))).toEqual([]);
  });
});

describe("roles", () => {
  test("a member cannot make itself captain", async () => {
    expect(await canWrite("member", "groups/group", { captainIds: ["captain", "member"] })).toBe(false);
  });

  test("a stranger cannot add itself to a group", async () => {
    expect(await canWrite("stranger", "groups/group", { userIds: ["stranger"] })).toBe(false);
  });

  test("a player cannot move itself to another foursome", async () => {
    expect(await canWrite("owner", "outings/open", { foursomeByUserId: { owner: 2 } })).toBe(false);
  });

  test("a captain cannot write a sponsor's tier", async () => {
    expect(await canWrite("captain", "outings/open", { sponsors: [{ name: "Alder & Pine", tier: 1 }] })).toBe(false);
  });
});

describe("queries", () => {
  test.each(["outings", "trips"])("a user's %s are listed by that user alone", async (path) => {
    const filter = where("participantUserIds", "array-contains", "owner");

    expect(await getAllowedRoles((role) => canList(role, path, filter))).toEqual(["owner"]);
  });

  test.each(["outings", "trips"])("a group's %s are listed by its members", async (path) => {
    expect(await getAllowedRoles((role) => canList(role, path, where("groupId", "==", "group")))).toEqual(MEMBERS);
  });

  test("a user's groups are listed by that user alone", async () => {
    const filter = where("userIds", "array-contains", "owner");

    expect(await getAllowedRoles((role) => canList(role, "groups", filter))).toEqual(["owner"]);
  });

  test.each([
    "groups/group/members",
    "groups/group/results",
    "groups/group/ladders/id/challenges",
    "outings/open/entries",
    "outings/open/scores",
    "outings/open/cards",
  ])("%s is listed by members", async (path) => {
    expect(await getAllowedRoles((role) => canList(role, path))).toEqual(MEMBERS);
  });

  test.each(["outings/open/messages", "trips/trip/messages"])("%s is listed by participants", async (path) => {
    expect(await getAllowedRoles((role) => canList(role, path))).toEqual(PARTICIPANTS);
  });

  test.each(["users", "groups", "outings", "trips", "joinCodes"])("all %s are listed by no client", async (path) => {
    expect(await getAllowedRoles((role) => canList(role, path))).toEqual([]);
  });
});
