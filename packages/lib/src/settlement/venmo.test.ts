import { expect, test } from "vitest";
import { createVenmoLinks, optionalVenmoUsernameSchema, venmoUsernameSchema } from "./venmo";

test("builds both links without the leading @ and with spaces as %20", () => {
  expect(createVenmoLinks({ username: "@Maya-Ortiz", amountCents: 1250, note: "Saturday Skins" })).toEqual({
    appUrl: "venmo://paycharge?txn=pay&recipients=Maya-Ortiz&amount=12.50&note=Saturday%20Skins",
    webUrl: "https://venmo.com/Maya-Ortiz?txn=pay&amount=12.50&note=Saturday%20Skins",
  });
});

test("keeps an outing's name from adding parameters", () => {
  const { webUrl } = createVenmoLinks({ username: "maya", amountCents: 123_400, note: "A&amount=9#" });

  expect(webUrl).toBe("https://venmo.com/maya?txn=pay&amount=1234.00&note=A%26amount%3D9%23");
});

test.each(["", "@", "maya ortiz", "maya,sam", "../maya", "m".repeat(31)])("refuses the username %j", (text) => {
  expect(venmoUsernameSchema.safeParse(text).success).toBe(false);
});

test("parses a blank optional username to null", () => {
  expect(optionalVenmoUsernameSchema.parse("  ")).toBeNull();
});
