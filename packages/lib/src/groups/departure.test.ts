import { expect, test } from "vitest";
import { getRolesAfterDeparture } from "./departure";

test("makes the longest-standing account captain when the only captain leaves", () => {
  const roles = getRolesAfterDeparture({ userIds: ["maya", "sam", "cal"], captainIds: ["maya"] }, "maya");

  expect(roles).toEqual({ userIds: ["sam", "cal"], captainIds: ["sam"] });
});

test("appoints no one when another captain remains", () => {
  const roles = getRolesAfterDeparture({ userIds: ["maya", "sam", "cal"], captainIds: ["maya", "cal"] }, "maya");

  expect(roles.captainIds).toEqual(["cal"]);
});
