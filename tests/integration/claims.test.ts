import { readGroup } from "@turncard/functions/access/roles";
import { getClaimReference } from "@turncard/functions/claims/claimDocuments";
import { readDocument } from "@turncard/functions/database/documents";
import { getMemberReference } from "@turncard/functions/groups/groupDocuments";
import { readOuting } from "@turncard/functions/outings/outingDocuments";
import { findLedger } from "@turncard/functions/settlement/ledgerDocuments";
import { renameAccountCallable } from "@turncard/lib/callables/account";
import {
  claimGuestCallable,
  dismissClaimOfferCallable,
  getClaimSummaryCallable,
  listClaimOffersCallable,
} from "@turncard/lib/callables/claims";
import { describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { playGuestRound } from "../../dev/fixtures/claims";
import {
  createUniqueName,
  joinCaptainGroup,
  readGroupHandicap,
  readMemberByName,
  readPersonalIndex,
} from "../../dev/fixtures/groups";
import { createTestOuting, joinGuestSpot, readEntryByName } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";

const SKINS = { game: { type: "skins", stakeCents: 500 } } as const;

describe("offers", () => {
  test("show only a round count and a month for a name alone", async () => {
    const { lena, key } = await playGuestRound({ details: { date: "2026-11-14" } });

    expect(await callAs(lena, listClaimOffersCallable, null)).toEqual([
      {
        groupId: key.groupId,
        guestId: key.guestId,
        state: "needsApproval",
        roundCount: 1,
        latestMonth: "2026-11",
        details: null,
      },
    ]);
  });

  test("name the group for a matching email, whatever the guest is called", async () => {
    const { lena } = await playGuestRound({ hasEmail: true, guest: { name: "LP" } });

    expect(await callAs(lena, listClaimOffersCallable, null)).toMatchObject([
      { state: "immediate", details: { groupName: "Maya's group", guestName: "LP" } },
    ]);
  });

  test("ignore case, accents and spacing", async () => {
    const { lena } = await playGuestRound();
    const user = await createAccount(`LÉ NA ${lena.lastName}`);

    expect(await callAs(user, getClaimSummaryCallable, null)).toEqual({ claimableRoundCount: 1, pendingRoundCount: 0 });
  });

  test("omit a dismissed guest", async () => {
    const { lena, key } = await playGuestRound();

    await callAs(lena, dismissClaimOfferCallable, key);

    expect(await callAs(lena, listClaimOffersCallable, null)).toEqual([]);
  });
});

describe("claimGuest", () => {
  test("brings the entry, the outing and the handicap for a matching email", async () => {
    const { lena, name, outing, key } = await playGuestRound({ hasEmail: true });

    await callAs(lena, claimGuestCallable, key);

    expect(await readEntryByName(outing, name)).toMatchObject({ userId: lena.id });
    expect((await readOuting(outing.id)).participantUserIds).toContain(lena.id);
    expect(await readPersonalIndex(lena)).toBe(17);
  });

  test("brings a balance", async () => {
    const { maya, lena, outing, key } = await playGuestRound({ hasEmail: true, details: SKINS });
    await joinCaptainGroup(maya, lena);

    await callAs(lena, claimGuestCallable, key);

    const ledger = await findLedger({ kind: "outing", id: outing.id });
    expect(ledger?.accounts).toContainEqual(expect.objectContaining({ userId: lena.id, balanceCents: 500 }));
  });

  test("merges the guest, with their seed, into the member of someone already in the group", async () => {
    const { maya, lena, name, key } = await playGuestRound({ guest: { handicapIndex: 15.5 } });
    await joinCaptainGroup(maya, lena);

    await callAs(lena, claimGuestCallable, key);

    const member = await readMemberByName(key.groupId, name);
    expect(await readDocument(getMemberReference(key.groupId, key.guestId))).toMatchObject({
      mergedIntoMemberId: member.id,
    });
    expect(await readGroupHandicap(key.groupId, name)).toMatchObject({ index: 15.5, roundCount: 1 });
  });

  test("succeeds again when repeated", async () => {
    const { lena, key } = await playGuestRound({ hasEmail: true });
    await callAs(lena, claimGuestCallable, key);

    expect(await callAs(lena, claimGuestCallable, key)).toEqual({ status: "linked" });
  });

  test("grants no access for a name alone", async () => {
    const { maya, lena, key } = await playGuestRound();

    expect(await callAs(lena, claimGuestCallable, key)).toEqual({ status: "pending" });
    expect(await readGroup(key.groupId)).toMatchObject({ userIds: [maya.id] });
  });

  test("asks a captain when the guest is owed money", async () => {
    const { maya, lena, key } = await playGuestRound({ details: SKINS });
    await joinCaptainGroup(maya, lena);

    expect(await callAs(lena, claimGuestCallable, key)).toEqual({ status: "pending" });
  });

  test("asks a captain when two guests share the name", async () => {
    const captain = await createAccount("Maya Ortiz");
    const lena = await createAccount("Lena Park");
    const outing = await createTestOuting({ captain, players: ["Lena Park", "LENA PARK"] });
    const { memberId: guestId } = await readEntryByName(outing, "Lena Park");
    await joinCaptainGroup(captain, lena);

    expect(await callAs(lena, claimGuestCallable, { groupId: outing.groupId, guestId })).toEqual({ status: "pending" });
  });

  test("refuses a name edited after sign-up", async () => {
    const { lena, key } = await playGuestRound();
    const user = await createAccount(createUniqueName("Ann"));
    await callAs(user, renameAccountCallable, { firstName: lena.firstName, lastName: lena.lastName });

    await expect(callAs(user, claimGuestCallable, key)).rejects.toMatchObject({ code: "claimNotOffered" });
  });

  test("refuses a guest who played in one outing with the user", async () => {
    const { maya, lena, name, key } = await playGuestRound({ hasEmail: true, guest: { name: "LP" } });
    await joinCaptainGroup(maya, lena);
    await createTestOuting({ captain: maya, players: [name, "LP"] });

    await expect(callAs(lena, claimGuestCallable, key)).rejects.toMatchObject({ code: "claimConflict" });
  });

  test("links only one of two users who claim at once", async () => {
    const { maya, lena, name, key } = await playGuestRound();
    const users = [lena, await createAccount(name)];
    for (const user of users) await joinCaptainGroup(maya, user);

    const outcomes = await Promise.allSettled(users.map((user) => callAs(user, claimGuestCallable, key)));

    expect(outcomes.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { code: "guestClaimed" } },
    ]);
  });
});

describe("joining with a code", () => {
  test("claims the guest's earlier rounds", async () => {
    const { maya, lena, name } = await playGuestRound();

    await joinGuestSpot(await createTestOuting({ captain: maya, players: [name] }), lena);

    expect(await readPersonalIndex(lena)).toBe(17);
  });

  test("takes today's spot without waiting for approval", async () => {
    const { maya, lena, name, key } = await playGuestRound({ details: SKINS });
    const outing = await createTestOuting({ captain: maya, players: [name] });

    await joinGuestSpot(outing, lena);

    expect(await readEntryByName(outing, name)).toMatchObject({ userId: lena.id });
    expect(await readDocument(getClaimReference(key))).toMatchObject({ status: "pending" });
  });
});
