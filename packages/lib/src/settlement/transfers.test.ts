import { sum } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { applyTransfers, type Balance, computeTransfers } from "./transfers";

const PARAMETERS = { seed: 20_270_108, numRuns: 300 };

function buildBalances(amounts: readonly number[]): Balance[] {
  return amounts.map((balanceCents, index) => ({ id: `player${index}`, balanceCents }));
}

function createAmountsArbitrary(minLength: number, maxLength: number, maxCents: number): fc.Arbitrary<number[]> {
  return fc
    .array(fc.integer({ min: -maxCents, max: maxCents }), { minLength, maxLength, size: "max" })
    .map((amounts) => [...amounts, 0 - sum(amounts)]);
}

/** An independent reference: tries every way to pass the first non-zero amount on to another. */
function countTransfersByBruteForce(amounts: readonly number[]): number {
  const [firstAmount, ...otherAmounts] = amounts.filter((amount) => amount !== 0);
  if (firstAmount === undefined) return 0;
  const counts = otherAmounts.flatMap((amount, index) =>
    amount * firstAmount < 0
      ? countTransfersByBruteForce(
          otherAmounts.map((other, otherIndex) => (otherIndex === index ? other + firstAmount : other)),
        )
      : [],
  );
  return 1 + Math.min(...counts);
}

test("settles in three transfers where largest-first takes four", () => {
  expect(computeTransfers(buildBalances([-3, -3, -4, 4, 6]))).toEqual([
    { fromId: "player0", toId: "player4", amountCents: 3 },
    { fromId: "player1", toId: "player4", amountCents: 3 },
    { fromId: "player2", toId: "player3", amountCents: 4 },
  ]);
});

test("returns no transfers when everyone is even", () => {
  expect(computeTransfers(buildBalances([0, 0]))).toEqual([]);
});

test("refuses balances that do not sum to zero", () => {
  expect(() => computeTransfers(buildBalances([5, -4]))).toThrow("received a sum of 1");
});

test("finds five separate groups among 20 balances", () => {
  const amounts = [101, 203, 409, 821, 1657].flatMap((unit) => [9 * unit, 2 * unit, -4 * unit, -7 * unit]);

  expect(computeTransfers(buildBalances(amounts))).toHaveLength(15);
});

test("uses as few transfers as a brute-force search", () => {
  const property = fc.property(createAmountsArbitrary(1, 8, 12), (amounts) => {
    expect(computeTransfers(buildBalances(amounts))).toHaveLength(countTransfersByBruteForce(amounts));
  });
  fc.assert(property, PARAMETERS);
});

test("clears a big field in fewer transfers than it has players", () => {
  const property = fc.property(createAmountsArbitrary(40, 287, 100_000), (amounts) => {
    const balances = buildBalances(amounts);

    const transfers = computeTransfers(balances);

    expect(transfers.length).toBeLessThan(balances.length);
    expect(applyTransfers(balances, transfers).filter((balance) => balance.balanceCents !== 0)).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});
