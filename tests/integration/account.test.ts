import { readGroup } from "@turncard/functions/access/roles";
import { findLedger } from "@turncard/functions/settlement/ledgerDocuments";
import { deleteAccountCallable, renameAccountCallable } from "@turncard/lib/callables/account";
import { claimGuestCallable, dismissClaimOfferCallable, listClaimOffersCallable } from "@turncard/lib/callables/claims";
import { removeGroupUserCallable } from "@turncard/lib/callables/groups";
import { flatMapAsync } from "es-toolkit";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { type GuestRound, playGuestRound } from "../../dev/fixtures/claims";
import { joinCaptainGroup, readGroupHandicap, readMemberByName } from "../../dev/fixtures/groups";
import { createTestOuting, readEntryByName } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";

/** Returns the JSON of the document at `path` and of every document below it. */
async function readDocumentTree(path: string): Promise<string[]> {
  const reference = getFirestore().doc(path);
  const snapshot = await reference.get();
  const children = await flatMapAsync(await reference.listCollections(), (collection) => collection.listDocuments());
  const descendants = await flatMapAsync(children, (child) => readDocumentTree(child.path));
  return snapshot.exists ? [JSON.stringify(snapshot.data()), ...descendants] : descendants;
}

/** Lena has joined Maya's group and claimed a finished round in which she won $5. */
async function playClaimedRound(): Promise<GuestRound> {
  const round = await playGuestRound({ hasEmail: true, details: { game: { type: "skins", stakeCents: 500 } } });
  await joinCaptainGroup(round.maya, round.lena);
  await callAs(round.lena, claimGuestCallable, round.key);
  return round;
}

describe("renameAccount", () => {
  test("renames the member and their entry in an open outing", async () => {
    const captain = await createAccount("Maya Ortis");
    const outing = await createTestOuting({ captain });

    await callAs(captain, renameAccountCallable, { firstName: "Maya", lastName: "Ortiz" });

    expect(await readMemberByName(outing.groupId, "Maya Ortiz")).toMatchObject({ userId: captain.id });
    expect(await readEntryByName(outing, "Maya Ortiz")).toMatchObject({ userId: captain.id });
  });

  test.each([
    ["a blank name", " "],
    ["a full name of 61 characters", "a".repeat(55)],
  ])("refuses %s", async (_title, firstName) => {
    const request = callAs(await createAccount("Maya Ortiz"), renameAccountCallable, { firstName, lastName: "Ortiz" });

    await expect(request).rejects.toMatchObject({ code: "invalidRequest" });
  });
});

describe("deleteAccount", () => {
  test("deletes the user's documents and their sign-in record", async () => {
    const { lena } = await playClaimedRound();
    await getAuth().createUser({ uid: lena.id });

    await callAs(lena, deleteAccountCallable, null);

    expect(await readDocumentTree(`users/${lena.id}`)).toEqual([]);
    await expect(getAuth().getUser(lena.id)).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  test("leaves no name, email or user id in the group or its outing", async () => {
    const { lena, outing } = await playClaimedRound();

    await callAs(lena, deleteAccountCallable, null);

    const documents = await flatMapAsync([`groups/${outing.groupId}`, `outings/${outing.id}`], readDocumentTree);
    const personalData = new RegExp([lena.lastName, lena.email, lena.id].join("|"), "i");
    expect(documents.filter((json) => personalData.test(json))).toEqual([]);
  });

  test("erases the name in a group that the user left earlier", async () => {
    const { lena, outing, key } = await playClaimedRound();
    await callAs(lena, removeGroupUserCallable, key);

    await callAs(lena, deleteAccountCallable, null);

    expect(await readEntryByName(outing, "Former player")).toMatchObject({ userId: null });
  });

  test("erases the name of a former member whose offer the user dismissed", async () => {
    const { maya, lena, outing, key } = await playGuestRound({ hasEmail: true });
    await callAs(lena, claimGuestCallable, key);
    await callAs(lena, removeGroupUserCallable, key);
    await joinCaptainGroup(maya, lena);
    await callAs(lena, dismissClaimOfferCallable, key);

    await callAs(lena, deleteAccountCallable, null);

    expect(await readEntryByName(outing, "Former player")).toMatchObject({ userId: null });
  });

  test("keeps another player's handicap and balance", async () => {
    const { lena, outing } = await playClaimedRound();

    await callAs(lena, deleteAccountCallable, null);

    const ledger = await findLedger({ kind: "outing", id: outing.id });
    expect(ledger?.accounts).toContainEqual(expect.objectContaining({ name: "Maya Ortiz", balanceCents: -500 }));
    expect(await readGroupHandicap(outing.groupId, "Maya Ortiz")).toMatchObject({ index: 18 });
  });

  test("hands over captaincy", async () => {
    const { maya, lena, outing } = await playClaimedRound();

    await callAs(maya, deleteAccountCallable, null);

    expect(await readGroup(outing.groupId)).toMatchObject({ captainIds: [lena.id], userIds: [lena.id] });
  });

  test("renames the group that was named after the user", async () => {
    const captain = await createAccount("Maya Ortiz");
    const { groupId } = await createTestOuting({ captain });

    await callAs(captain, deleteAccountCallable, null);

    expect(await readGroup(groupId)).toMatchObject({ name: "Golf group" });
  });

  test("makes the first guest to claim by email the captain of a group with no account left", async () => {
    const { maya, lena, key } = await playGuestRound({ hasEmail: true });
    await callAs(maya, deleteAccountCallable, null);

    await callAs(lena, claimGuestCallable, key);

    expect(await readGroup(key.groupId)).toMatchObject({ captainIds: [lena.id] });
  });

  test("offers the rounds to no one, even under the same name and email", async () => {
    const { lena, name } = await playClaimedRound();

    await callAs(lena, deleteAccountCallable, null);

    expect(await callAs(await createAccount(name, lena.email), listClaimOffersCallable, null)).toEqual([]);
  });

  test("succeeds again when repeated", async () => {
    const user = await createAccount("Maya Ortiz");
    await callAs(user, deleteAccountCallable, null);

    expect(await callAs(user, deleteAccountCallable, null)).toBeNull();
  });
});
