import { openCollection, readDocument } from "@turncard/functions/database/documents";
import { isMemberOwedMoney } from "@turncard/functions/settlement/isMemberOwedMoney";
import { getLedgerReference } from "@turncard/functions/settlement/ledgerDocuments";
import { deleteAccountCallable } from "@turncard/lib/callables/account";
import { linkGuestCallable, undoClaimCallable } from "@turncard/lib/callables/claims";
import { markPaidCallable, undoPaymentCallable } from "@turncard/lib/callables/settlement";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { Ledger } from "@turncard/lib/schema/ledger";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { getSettingsCollection, SETTINGS_DOCUMENT_ID } from "@turncard/lib/schema/userSettings";
import { getAccount } from "@turncard/lib/settlement/accounts";
import { getFirstName } from "@turncard/lib/text/names";
import { getFirestore } from "firebase-admin/firestore";
import { describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { finishTestOuting, reopenTestOuting } from "../../dev/fixtures/finishOuting";
import { writeGameRecords } from "../../dev/fixtures/gameRecords";
import { joinCaptainGroup } from "../../dev/fixtures/groups";
import { readEntryByName } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { callAs } from "../../dev/fixtures/server";
import { createSkinsOuting, type SkinsOuting } from "../../dev/fixtures/skinsOuting";
import { createTestTrip, playTestDay } from "../../dev/fixtures/trips";

/** Scores that win all three skins from Maya. */
const WINNING_SCORES = [2, 3, 1];

function getScope({ id }: Outing): EventScope {
  return { kind: "outing", id };
}

async function finishSkinsOuting(winnerName?: string): Promise<SkinsOuting> {
  const skinsOuting = await createSkinsOuting();
  if (winnerName) await writeScores(skinsOuting.outing, { [winnerName]: WINNING_SCORES });
  await finishTestOuting(skinsOuting.outing);
  return skinsOuting;
}

function readLedger(outing: Outing): Promise<Ledger> {
  return readDocument(getLedgerReference(getScope(outing)));
}

/** Returns lines such as "Sam owes Maya 1500", sorted. */
async function readTransfers(outing: Outing): Promise<string[]> {
  const { accounts, transfers } = await readLedger(outing);
  const getName = (id: string): string => getFirstName(getAccount(accounts, id).name);
  return transfers
    .map(
      ({ fromId, toId, amountCents, paymentId }) =>
        `${getName(fromId)} ${paymentId ? "paid" : "owes"} ${getName(toId)} ${amountCents}`,
    )
    .sort();
}

async function markPaid(
  user: User,
  outing: Outing,
  { payer = "Sam Whitlock", payee = "Maya Ortiz", amountCents = 1500 } = {},
): Promise<string> {
  const [from, to] = await Promise.all([readEntryByName(outing, payer), readEntryByName(outing, payee)]);
  const transfer = { fromId: from.memberId, toId: to.memberId, amountCents };
  return (await callAs(user, markPaidCallable, { scope: getScope(outing), transfer })).paymentId;
}

async function saveVenmoUsername({ id: ownerId }: User, venmoUsername: string): Promise<void> {
  const id = SETTINGS_DOCUMENT_ID;
  await openCollection(getSettingsCollection(ownerId)).doc(id).set({ id, ownerId, venmoUsername });
}

describe("finishing an outing", () => {
  test("stores who owes whom", async () => {
    const { outing } = await finishSkinsOuting();

    expect(await readTransfers(outing)).toEqual(["Cal owes Maya 1500", "Jo owes Maya 1500", "Sam owes Maya 1500"]);
  });

  test("traces a balance to the holes of the game and the junk", async () => {
    const { outing, sam } = await createSkinsOuting({
      game: { type: "wolf", stakeCents: 100 },
      junk: [{ type: "greenie", valueCents: 200 }],
    });
    await writeGameRecords(outing, {
      junkEvents: [{ type: "greenie", hole: 3, player: "Sam Whitlock" }],
      wolfPicks: [{ hole: 1, wolf: "Maya Ortiz", partner: null, isBlind: false }],
    });

    await finishTestOuting(outing);

    expect((await readLedger(outing)).accounts.find(({ userId }) => userId === sam.id)?.items).toEqual([
      { label: "Wolf · down on hole 1", amountCents: -200 },
      { label: "Greenies · up on hole 3", amountCents: 600 },
    ]);
  });

  test("leaves only the difference after a payment, a reopen and a correction", async () => {
    const { outing, sam } = await finishSkinsOuting();
    await markPaid(sam, outing);
    await reopenTestOuting(outing);
    await writeScores(outing, { "Maya Ortiz": [3, 5, 2, 4] });

    await finishTestOuting(outing);

    expect(await readTransfers(outing)).toEqual([
      "Cal owes Maya 2000",
      "Jo owes Maya 2000",
      "Sam owes Maya 500",
      "Sam paid Maya 1500",
    ]);
  });
});

describe("markPaid", () => {
  test("pays once when payer and payee mark at the same time", async () => {
    const { outing, maya, sam } = await finishSkinsOuting();

    await Promise.all([markPaid(sam, outing), markPaid(maya, outing)]);

    expect(await readTransfers(outing)).toEqual(["Cal owes Maya 1500", "Jo owes Maya 1500", "Sam paid Maya 1500"]);
  });

  test("lets a captain mark a guest's payment to another player", async () => {
    const { outing, maya } = await finishSkinsOuting("Sam Whitlock");

    await markPaid(maya, outing, { payer: "Cal Foster", payee: "Sam Whitlock" });

    expect(await readTransfers(outing)).toContain("Cal paid Sam 1500");
  });

  test("refuses a player who is neither payer nor payee", async () => {
    const { outing, sam } = await finishSkinsOuting();

    await expect(markPaid(sam, outing, { payer: "Cal Foster" })).rejects.toMatchObject({ code: "notPaymentParty" });
  });

  test("refuses a group member who did not play", async () => {
    const { outing, maya } = await finishSkinsOuting();
    const lena = await createAccount("Lena Park");
    await joinCaptainGroup(maya, lena);

    await expect(markPaid(lena, outing)).rejects.toMatchObject({ code: "notParticipant" });
  });

  test.each([
    [1400, "transferChanged"],
    [-1500, "invalidRequest"],
  ])("refuses an amount of %i with %s", async (amountCents, code) => {
    const { outing, sam } = await finishSkinsOuting();

    await expect(markPaid(sam, outing, { amountCents })).rejects.toMatchObject({ code });
  });

  test("refuses an outing that has been reopened", async () => {
    const { outing, sam } = await finishSkinsOuting();
    await reopenTestOuting(outing);

    await expect(markPaid(sam, outing)).rejects.toMatchObject({ code: "settlementNotFinal" });
  });
});

describe("undoPayment", () => {
  test("restores the debt once, also when the request is repeated", async () => {
    const { outing, maya, sam } = await finishSkinsOuting();
    const request = { scope: getScope(outing), paymentId: await markPaid(sam, outing) };

    await Promise.all([callAs(maya, undoPaymentCallable, request), callAs(sam, undoPaymentCallable, request)]);

    expect(await readTransfers(outing)).toEqual(["Cal owes Maya 1500", "Jo owes Maya 1500", "Sam owes Maya 1500"]);
  });

  test("refuses a player who is neither payer nor payee", async () => {
    const { outing, maya, sam } = await finishSkinsOuting();
    const request = { scope: getScope(outing), paymentId: await markPaid(maya, outing, { payer: "Cal Foster" }) };

    await expect(callAs(sam, undoPaymentCallable, request)).rejects.toMatchObject({ code: "notPaymentParty" });
  });
});

describe("a trip", () => {
  async function playTripDay(): Promise<{ maya: User; scope: EventScope; day: Outing }> {
    const maya = await createAccount("Maya Ortiz");
    const trip = await createTestTrip({ captain: maya, players: ["Sam Whitlock"] });
    const details = { game: { type: "matchPlay", stakeCents: 1500 } } as const;
    const day = await playTestDay(trip, 1, { "Maya Ortiz": 72, "Sam Whitlock": 90 }, { details });
    return { maya, scope: { kind: "trip", id: trip.id }, day };
  }

  test("refuses a payment on one of its days", async () => {
    const { maya, day } = await playTripDay();

    await expect(markPaid(maya, day)).rejects.toMatchObject({ code: "transferChanged" });
  });

  test("keeps a payment when a day is reopened and finished again", async () => {
    const { maya, scope, day } = await playTripDay();
    const [from, to] = await Promise.all([readEntryByName(day, "Sam Whitlock"), readEntryByName(day, "Maya Ortiz")]);
    const transfer = { fromId: from.memberId, toId: to.memberId, amountCents: 1500 };
    const { paymentId } = await callAs(maya, markPaidCallable, { scope, transfer });

    await reopenTestOuting(day);
    await finishTestOuting(day);

    expect((await readDocument(getLedgerReference(scope))).transfers).toEqual([{ ...transfer, paymentId }]);
  });
});

describe("Venmo usernames", () => {
  test("are shared only for a player who is owed money", async () => {
    const { outing, maya, sam } = await createSkinsOuting();
    await Promise.all([saveVenmoUsername(maya, "maya-o"), saveVenmoUsername(sam, "sam-w")]);

    await finishTestOuting(outing);

    expect((await readLedger(outing)).payees).toMatchObject([{ venmoUsername: "maya-o" }]);
  });

  test("are read from settings whose hiddenUserIds is malformed", async () => {
    const { outing, maya } = await createSkinsOuting();
    const settings = { ownerId: maya.id, venmoUsername: "maya-o", hiddenUserIds: [1] };
    await getFirestore().doc(`users/${maya.id}/settings/preferences`).set(settings);

    await finishTestOuting(outing);

    expect((await readLedger(outing)).payees).toMatchObject([{ venmoUsername: "maya-o" }]);
  });

  test("leave the ledger with a deleted account, as does its name", async () => {
    const { outing, sam } = await createSkinsOuting({ game: { type: "matchPlay", stakeCents: 500 } });
    await Promise.all([
      saveVenmoUsername(sam, "Whitlock-Pay"),
      writeScores(outing, { "Sam Whitlock": WINNING_SCORES }),
    ]);
    await finishTestOuting(outing);

    await callAs(sam, deleteAccountCallable, null);

    expect(JSON.stringify(await readLedger(outing))).not.toMatch(/\bSam\b|Whitlock/);
  });
});

describe("a guest", () => {
  test("is owed money until every payment to them is marked", async () => {
    const { outing, maya } = await finishSkinsOuting("Cal Foster");
    const { memberId } = await readEntryByName(outing, "Cal Foster");
    const isOwedByPaymentCount = [];

    for (const payer of ["Maya Ortiz", "Sam Whitlock", "Jo Lindqvist"]) {
      await markPaid(maya, outing, { payer, payee: "Cal Foster" });
      isOwedByPaymentCount.push(await isMemberOwedMoney(memberId));
    }

    expect(isOwedByPaymentCount).toEqual([true, true, false]);
  });

  test("keeps a payment that was made while they were linked to an account", async () => {
    const { outing, maya } = await finishSkinsOuting();
    const calvin = await createAccount("Calvin Foster");
    await joinCaptainGroup(maya, calvin);
    const { memberId } = await readEntryByName(outing, "Cal Foster");
    const claim = { groupId: outing.groupId, guestId: memberId, userId: calvin.id };
    await callAs(maya, linkGuestCallable, claim);
    const paymentId = await markPaid(calvin, outing, { payer: "Cal Foster" });

    await callAs(maya, undoClaimCallable, claim);

    const { transfers } = await readLedger(outing);
    expect(transfers.filter(({ fromId }) => fromId === memberId)).toMatchObject([{ amountCents: 1500, paymentId }]);
  });
});
