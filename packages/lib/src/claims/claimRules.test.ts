import { expect, test } from "vitest";
import { isApprovalRequired, maskEmail } from "./claimRules";

const MEMBER_EVIDENCE = { isIdentityVerified: false, hasGroupAccess: true, hasNamesake: false, isOwedMoney: false };

test("needs no approval from someone in the group", () => {
  expect(isApprovalRequired(MEMBER_EVIDENCE)).toBe(false);
});

test.each([{ hasGroupAccess: false }, { hasNamesake: true }, { isOwedMoney: true }])(
  "needs approval with %j",
  (change) => {
    expect(isApprovalRequired({ ...MEMBER_EVIDENCE, ...change })).toBe(true);
  },
);

test("never needs approval for a verified identity", () => {
  const evidence = { isIdentityVerified: true, hasGroupAccess: false, hasNamesake: true, isOwedMoney: true };

  expect(isApprovalRequired(evidence)).toBe(false);
});

test.each([
  ["lena.park@example.com", "le•••@example.com"],
  ["lp@example.com", "l•••@example.com"],
])("masks %s as %s", (email, expected) => {
  expect(maskEmail(email)).toBe(expected);
});
