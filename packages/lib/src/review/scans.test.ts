import { expect, test } from "vitest";
import type { CardPhoto } from "../schema/cardPhoto";
import type { QueuedWrite } from "../sync/writeQueue";
import { type CardRequest, resolveScans, type ScanSources, type ScanStage } from "./scans";

function buildCard(overrides: Partial<CardPhoto> = {}): CardPhoto {
  const fields = { id: "card", ownerId: "ann", foursome: 1, entryIds: [], uploadedAt: 0, updatedAt: 0 };
  return { ...fields, status: "uploaded", failureCode: null, readJson: null, ...overrides };
}

function buildWrite(action: CardRequest["action"], overrides: Partial<QueuedWrite> = {}): QueuedWrite<CardRequest> {
  const fields = { key: "card", batchKey: "card", kind: "card", scopeId: "outing", description: "" };
  const payload = {
    action,
    outingId: "outing",
    cardId: "card",
    foursome: 1,
    entryIds: [],
    takenAt: 0,
    isUploaded: false,
  };
  return { ...fields, state: "pending", rejectionCode: null, ...overrides, payload };
}

function resolveStages(overrides: Partial<ScanSources>): ScanStage[] {
  const sources = { outingId: "outing", cards: [], writes: [], progressByCardId: {}, isOnline: true, serverNow: 0 };
  return resolveScans({ ...sources, ...overrides }).map(({ stage }) => stage);
}

test("a queued photo waits while the phone is offline", () => {
  expect(resolveStages({ writes: [buildWrite("read")], isOnline: false })).toEqual([{ name: "waiting" }]);
});

test("a rejected upload is a failed scan", () => {
  const writes = [buildWrite("read", { state: "rejected", rejectionCode: "uploadFailed" })];

  expect(resolveStages({ writes })).toEqual([{ name: "failed", errorCode: "uploadFailed" }]);
});

test("a card is being read within the function's timeout", () => {
  expect(resolveStages({ cards: [buildCard()], serverNow: 59_000 })).toEqual([{ name: "reading" }]);
});

test("a read that recorded no result in 75 seconds has failed", () => {
  expect(resolveStages({ cards: [buildCard()], serverNow: 75_000 })).toEqual([
    { name: "failed", errorCode: "readFailed" },
  ]);
});

test("a pending retry hides the card's earlier failure", () => {
  const stages = resolveStages({
    cards: [buildCard({ status: "failed", failureCode: "readFailed" })],
    writes: [buildWrite("read")],
    progressByCardId: { card: { name: "reading" } },
  });

  expect(stages).toEqual([{ name: "reading" }]);
});

test("a reading opens Review even when the request's response was lost", () => {
  const cards = [buildCard({ status: "read", readJson: "{}" })];

  expect(resolveStages({ cards, writes: [buildWrite("read")] })).toEqual([{ name: "review", readJson: "{}" }]);
});

test("an unsent confirmation shows at once", () => {
  expect(resolveStages({ cards: [buildCard()], writes: [buildWrite("confirm")] })).toEqual([{ name: "confirmed" }]);
});

test("an unsent discard hides the card", () => {
  expect(resolveStages({ cards: [buildCard()], writes: [buildWrite("discard")] })).toEqual([]);
});
