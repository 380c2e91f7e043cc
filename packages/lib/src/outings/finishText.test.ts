import { expect, test } from "vitest";
import { buildOuting } from "../testing/buildDocuments";
import { describeFinishEffects, describeFinishReadiness } from "./finishText";

test("a card with no scores is not ready to finish", () => {
  expect(describeFinishReadiness([{ status: "complete" }, { status: "notStarted" }])).toBe("1 card is missing scores");
});

test("a withdrawn player's card does not delay the finish", () => {
  expect(describeFinishReadiness([{ status: "complete" }, { status: "withdrawn" }])).toBe("Ready to finish");
});

test("a scramble's finish promises no handicap update", () => {
  expect(describeFinishEffects(buildOuting({ format: "scramble" }))).toBe("Finishing locks the scores.");
});

test("a rain finish promises no handicap update", () => {
  expect(describeFinishEffects(buildOuting(), { isRainFinish: true })).toBe("Finishing locks the scores.");
});

test("a trip day's finish leaves the settlement to the trip", () => {
  const outing = buildOuting({ tripId: "trip", junk: [{ type: "greenie", valueCents: 200 }] });

  expect(describeFinishEffects(outing)).toBe(
    "Finishing locks the scores, adds the day's money to the trip's and updates handicaps.",
  );
});
