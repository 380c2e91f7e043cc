import { expect, test } from "vitest";
import { createStatement } from "./statement";

const SKINS_ITEM = { label: "Skins", amountCents: -900 };
const ACCOUNT = { id: "ann", entryId: null, userId: null, name: "Ann", balanceCents: -900, items: [SKINS_ITEM] };

test.each([
  [600, { label: "Left to pay", amountCents: -300 }],
  [1000, { label: "Left to collect", amountCents: 100 }],
])("follows a payment of %i cents with %j", (amountCents, expectedRow) => {
  const rows = createStatement(ACCOUNT, [{ fromId: "ann", toId: "bob", amountCents, paymentId: "payment" }]);

  expect(rows).toMatchObject([SKINS_ITEM, { label: "Already paid", amountCents }, expectedRow]);
});

test("adds nothing for an unpaid transfer", () => {
  expect(createStatement(ACCOUNT, [{ fromId: "ann", toId: "bob", amountCents: 900, paymentId: null }])).toEqual([
    SKINS_ITEM,
  ]);
});
