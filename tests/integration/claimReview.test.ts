import { readGroup } from "@turncard/functions/access/roles";
import { getClaimActivityReference, getClaimReference } from "@turncard/functions/claims/claimDocuments";
import { readDocument } from "@turncard/functions/database/documents";
import {
  claimGuestCallable,
  declineClaimCallable,
  dismissClaimOfferCallable,
  linkGuestCallable,
  undoClaimCallable,
} from "@turncard/lib/callables/claims";
import { describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { playGuestRound } from "../../dev/fixtures/claims";
import { joinCaptainGroup, playTestOuting, readGroupHandicap, readPersonalIndex } from "../../dev/fixtures/groups";
import { readEntryByName } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";

describe("linkGuest", () => {
  test("approves a request", async () => {
    const { maya, lena, key } = await playGuestRound();
    await callAs(lena, claimGuestCallable, key);

    await callAs(maya, linkGuestCallable, key);

    expect(await readPersonalIndex(lena)).toBe(17);
  });

  test("declines the other requests for the same guest", async () => {
    const { maya, lena, name, key } = await playGuestRound();
    const namesake = await createAccount(name);
    for (const user of [lena, namesake]) await callAs(user, claimGuestCallable, key);

    await callAs(maya, linkGuestCallable, key);

    expect(await readDocument(getClaimReference({ ...key, userId: namesake.id }))).toMatchObject({
      status: "declined",
    });
  });

  test("signals the change to a user whose request it declined", async () => {
    const { maya, lena, name, key } = await playGuestRound();
    const namesake = await createAccount(name);
    for (const user of [namesake, lena]) await callAs(user, claimGuestCallable, key);
    const previousActivity = await readDocument(getClaimActivityReference(namesake.id));

    await callAs(maya, linkGuestCallable, key);

    expect(await readDocument(getClaimActivityReference(namesake.id))).not.toEqual(previousActivity);
  });

  test("links a member to a guest whose name differs", async () => {
    const { maya, lena, outing, key } = await playGuestRound({ guest: { name: "LP" } });
    await joinCaptainGroup(maya, lena);

    await callAs(maya, linkGuestCallable, key);

    expect(await readEntryByName(outing, "LP")).toMatchObject({ userId: lena.id });
  });

  test("refuses a request that the user withdrew", async () => {
    const { maya, lena, key } = await playGuestRound();
    await callAs(lena, claimGuestCallable, key);
    await callAs(lena, dismissClaimOfferCallable, key);

    await expect(callAs(maya, linkGuestCallable, key)).rejects.toMatchObject({ code: "claimClosed" });
  });

  test("refuses an account that is outside the group and has not asked", async () => {
    const { maya, key } = await playGuestRound();

    await expect(callAs(maya, linkGuestCallable, key)).rejects.toMatchObject({ code: "claimClosed" });
  });
});

describe("declineClaim", () => {
  test("refuses a claim that is already linked", async () => {
    const { maya, lena, key } = await playGuestRound({ hasEmail: true });
    await callAs(lena, claimGuestCallable, key);

    await expect(callAs(maya, declineClaimCallable, key)).rejects.toMatchObject({ code: "claimClosed" });
  });

  test("stops the user from claiming that guest again", async () => {
    const { maya, lena, key } = await playGuestRound();
    await callAs(lena, claimGuestCallable, key);

    await callAs(maya, declineClaimCallable, key);

    await joinCaptainGroup(maya, lena);
    expect(await callAs(lena, claimGuestCallable, key)).toEqual({ status: "declined" });
  });
});

describe("undoClaim", () => {
  test("ends the access that the claim granted", async () => {
    const { maya, lena, name, outing, key } = await playGuestRound({ hasEmail: true });
    await callAs(lena, claimGuestCallable, key);

    await callAs(maya, undoClaimCallable, key);

    expect(await readGroup(key.groupId)).toMatchObject({ userIds: [maya.id] });
    expect(await readEntryByName(outing, name)).toMatchObject({ userId: null });
    expect(await readPersonalIndex(lena)).toBeNull();
  });

  test("leaves the user the rounds played since the claim", async () => {
    const { maya, lena, name, key } = await playGuestRound({ hasEmail: true, guest: { name: "LP" } });
    await callAs(lena, claimGuestCallable, key);
    await playTestOuting({ captain: maya }, { [name]: 100 });

    await callAs(maya, undoClaimCallable, key);

    expect(await readGroupHandicap(key.groupId, "LP")).toMatchObject({ index: 17, roundCount: 1 });
    expect(await readPersonalIndex(lena)).toBe(28);
  });

  test("returns a merged guest's rounds and seed", async () => {
    const { maya, lena, name, key } = await playGuestRound({ guest: { name: "LP", handicapIndex: 15.5 } });
    await joinCaptainGroup(maya, lena);
    await callAs(maya, linkGuestCallable, key);

    await callAs(maya, undoClaimCallable, key);

    expect(await readGroupHandicap(key.groupId, "LP")).toMatchObject({ index: 15.5, roundCount: 1 });
    expect(await readGroupHandicap(key.groupId, name)).toMatchObject({ index: null, roundCount: 0 });
  });

  test("refuses a claim that is not linked", async () => {
    const { maya, lena, key } = await playGuestRound();
    await callAs(lena, claimGuestCallable, key);

    await expect(callAs(maya, undoClaimCallable, key)).rejects.toMatchObject({ code: "claimClosed" });
  });
});

test.each([linkGuestCallable, declineClaimCallable, undoClaimCallable])(
  "$name refuses the claimant",
  async (callable) => {
    const { lena, key } = await playGuestRound();
    await callAs(lena, claimGuestCallable, key);

    await expect(callAs(lena, callable, key)).rejects.toMatchObject({ code: "notCaptain" });
  },
);
