import { expect, test } from "vitest";
import { extractSignInCode } from "./auth";

test.each(["048213", " 048 213 ", "048-213", "It works for 10 minutes. Your Turncard code is 048213"])(
  "extracts the sign-in code from %j",
  (text) => {
    expect(extractSignInCode(text)).toBe("048213");
  },
);
