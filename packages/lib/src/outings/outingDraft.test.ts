import { expect, test } from "vitest";
import { buildRosterPlayer } from "../testing/buildRosterPlayers";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import { type StoredOutingDraft, storedOutingDraftSchema } from "./outingDraft";
import { createOutingFormValues } from "./outingForm";

function buildDraft(formValues: Partial<StoredOutingDraft["formValues"]>): StoredOutingDraft {
  return {
    outingId: "outing",
    groupId: null,
    seasonId: null,
    sponsors: [],
    players: [buildRosterPlayer("ann", { email: "ann@example.com", handicapIndex: -1.5 })],
    formValues: { ...createOutingFormValues("2027-05-15"), ...formValues },
  };
}

test.each<[string, Partial<StoredOutingDraft["formValues"]>]>([
  ["a course", { course: PAR_FOUR_COURSE }],
  ["a blank name", { name: "" }],
  [
    "an amount that is not a number",
    { gameConfig: { format: "strokePlay", game: null, junk: [{ type: "snake", valueCents: Number.NaN }] } },
  ],
])("a draft with %s is unchanged by a JSON round trip", (_title, formValues) => {
  const draft = buildDraft(formValues);

  expect(storedOutingDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
});
