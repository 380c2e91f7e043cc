import { createUniqueEmail, readSignInCode } from "../../dev/fixtures/accounts";
import { findLabel, findText, tapButton } from "../e2e/support/actions";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

test("sign-up and the empty Home", async ({ openPhone }) => {
  const email = createUniqueEmail();
  const phone = await openPhone();
  await expect(findText(phone, "Sign up or sign in")).toBeVisible();
  await captureScreen(phone, "sign-up");

  await findLabel(phone, "First name").fill("Avery");
  await tapButton(phone, "Email me a code");
  await captureScreen(phone, "sign-up-invalid");

  await findLabel(phone, "Last name").fill("Newcombe");
  await findLabel(phone, "Email").fill(email);
  await tapButton(phone, "Email me a code");
  await findLabel(phone, "Six-digit code").fill("123");
  await captureScreen(phone, "sign-up-code");

  const code = await readSignInCode(email);
  await findLabel(phone, "Six-digit code").fill(code === "123456" ? "654321" : "123456");
  await expect(findText(phone, "Code doesn't match")).toBeVisible();
  await captureScreen(phone, "sign-up-code-wrong");

  await findLabel(phone, "Six-digit code").fill(code);
  await expect(findText(phone, "Join or create your first outing.")).toBeVisible();
  await captureScreen(phone, "home-empty");
});
