import { expect, test } from "vitest";
import type { Member } from "../schema/group";
import type { Account, LedgerTransfer, Payment } from "../schema/ledger";
import { buildEntry } from "../testing/buildDocuments";
import { combineDayAccounts } from "./accounts";
import { type Directory, identifyAccounts, settleAccounts } from "./settleAccounts";
import type { Transfer } from "./transfers";

interface Situation extends Partial<Directory> {
  payments?: Payment[];
  announcedTransfers?: Transfer[];
}

function buildAccounts(centsById: Record<string, number>): Account[] {
  return Object.entries(centsById).map(([id, balanceCents]) => ({
    id,
    entryId: id,
    userId: null,
    name: id,
    balanceCents,
    items: [],
  }));
}

function buildMember(id: string, overrides: Partial<Member> = {}): Member {
  return { id, groupId: "group", name: id, nameKey: id, userId: null, mergedIntoMemberId: null, ...overrides };
}

function buildPayment(fromId: string, toId: string, amountCents: number): Payment {
  const from = { memberId: fromId, entryId: fromId };
  return { id: "payment", from, to: { memberId: toId, entryId: toId }, amountCents, markedAt: 0 };
}

function findUnpaidTransfers(centsById: Record<string, number>, situation: Situation): LedgerTransfer[] {
  const { payments = [], announcedTransfers = [], entries = [], members = [] } = situation;
  const directory = { entries, members };
  const accounts = identifyAccounts(buildAccounts(centsById), payments, directory);
  return settleAccounts({ accounts, payments, directory, announcedTransfers }).filter(
    ({ paymentId }) => paymentId === null,
  );
}

test("leaves only the difference after a payment", () => {
  const transfers = findUnpaidTransfers({ ann: 800, bob: -800 }, { payments: [buildPayment("bob", "ann", 500)] });

  expect(transfers).toMatchObject([{ fromId: "bob", toId: "ann", amountCents: 300 }]);
});

test("refunds a payer who is no longer on the roster", () => {
  const transfers = findUnpaidTransfers({ ann: 0 }, { payments: [buildPayment("bob", "ann", 500)] });

  expect(transfers).toMatchObject([{ fromId: "ann", toId: "bob", amountCents: 500 }]);
});

test("keeps a payment with its entry when the entry changes member", () => {
  const transfers = findUnpaidTransfers(
    { ann: 500, bob: -500 },
    { payments: [buildPayment("bob", "ann", 500)], entries: [buildEntry("bob", { memberId: "robert" })] },
  );

  expect(transfers).toEqual([]);
});

test("nets a merged guest with the member that they were merged into", () => {
  const members = [buildMember("bob", { mergedIntoMemberId: "robert" })];

  const transfers = findUnpaidTransfers({ ann: 200, bob: -500, robert: 300 }, { members });

  expect(transfers).toMatchObject([{ fromId: "robert", toId: "ann", amountCents: 200 }]);
});

test("keeps announced transfers that still clear the balances", () => {
  const announcedTransfers = [
    { fromId: "cy", toId: "bob", amountCents: 100 },
    { fromId: "di", toId: "ann", amountCents: 100 },
  ];

  const transfers = findUnpaidTransfers({ ann: 100, bob: 100, cy: -100, di: -100 }, { announcedTransfers });

  expect(transfers).toMatchObject(announcedTransfers);
});

test("nets an undone payment against its refund", () => {
  const announcedTransfers = [
    { fromId: "bob", toId: "ann", amountCents: 500 },
    { fromId: "ann", toId: "bob", amountCents: 200 },
  ];

  const transfers = findUnpaidTransfers({ ann: 300, bob: -300 }, { announcedTransfers });

  expect(transfers).toMatchObject([{ fromId: "bob", toId: "ann", amountCents: 300 }]);
});

test("gives a trip's account an item for each day", () => {
  const accounts = combineDayAccounts([
    { label: "Day 1", accounts: buildAccounts({ ann: 500 }) },
    { label: "Day 2", accounts: buildAccounts({ ann: -200 }) },
  ]);

  expect(accounts).toMatchObject([
    {
      balanceCents: 300,
      items: [
        { label: "Day 1", amountCents: 500 },
        { label: "Day 2", amountCents: -200 },
      ],
    },
  ]);
});
