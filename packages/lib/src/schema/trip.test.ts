import { expect, test } from "vitest";
import { TRIP_COLLECTION } from "./trip";

test("parses a trip stored by 1.0.0, which has no Sim fields", () => {
  const trip = TRIP_COLLECTION.schema.parse({
    id: "trip",
    groupId: "group",
    name: "Sandhills",
    code: "K7RM4X",
    days: [{ id: "day", courseName: "Heron Point", date: "2027-05-14", status: "open", outingId: "outing" }],
    players: [
      {
        memberId: "ann",
        userId: null,
        name: "Ann",
        entryMemberId: "ann",
        replacedGuestId: null,
        hasCustomName: false,
        handicapIndex: 12,
        isHandicapFrozen: true,
      },
    ],
    participantUserIds: ["captain"],
    notice: null,
    createdBy: "captain",
    createdAt: 1,
  });

  expect(trip).toMatchObject({ days: [{ isSim: false }], players: [{ handicapIndex: 12, simHandicapIndex: null }] });
});
