import type { SignUp } from "@turncard/lib/callables/auth";
import { createAccount, createUniqueEmail, readSignInCode } from "../../dev/fixtures/accounts";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { findButton, findLabel, findText, restartApp, setAirplaneMode, tapButton } from "./support/actions";
import { completeSignUp, enterEmailedCode, requestSignInCode } from "./support/signUp";
import { expect, test } from "./support/test";

const EMPTY_HOME_TEXT = "Join or create your first outing.";

function buildSignUp(): SignUp {
  return { firstName: "Avery", lastName: "Newcombe", email: createUniqueEmail() };
}

test("a fresh install signs up and reaches the empty Home", async ({ openPhone }) => {
  const phone = await openPhone();

  await completeSignUp(phone, buildSignUp());

  await expect(findText(phone, EMPTY_HOME_TEXT)).toBeVisible();
});

test("a wrong code shows that it does not match", async ({ openPhone }) => {
  const signUp = buildSignUp();
  const phone = await openPhone();
  await requestSignInCode(phone, signUp);

  await findLabel(phone, "Six-digit code").fill(
    (await readSignInCode(signUp.email)) === "000000" ? "111111" : "000000",
  );

  await expect(findText(phone, "Code doesn't match")).toBeVisible();
});

test("a resent code signs in", async ({ openPhone }) => {
  const signUp = buildSignUp();
  const phone = await openPhone();
  await requestSignInCode(phone, signUp);

  await tapButton(phone, "Send a new code");
  await findText(phone, "New code sent").waitFor();
  await enterEmailedCode(phone, signUp.email);

  await expect(findText(phone, EMPTY_HOME_TEXT)).toBeVisible();
});

test("the code screen survives a restart", async ({ openPhone }) => {
  const signUp = buildSignUp();
  const phone = await openPhone();
  await requestSignInCode(phone, signUp);

  await restartApp(phone);
  await enterEmailedCode(phone, signUp.email);

  await expect(findText(phone, EMPTY_HOME_TEXT)).toBeVisible();
});

test("a code entered offline can be retried", async ({ openPhone }) => {
  const signUp = buildSignUp();
  const phone = await openPhone();
  await requestSignInCode(phone, signUp);
  await setAirplaneMode(phone, true);
  await enterEmailedCode(phone, signUp.email);
  await findButton(phone, "Try again").waitFor();

  await setAirplaneMode(phone, false);
  await tapButton(phone, "Try again");

  await expect(findText(phone, EMPTY_HOME_TEXT)).toBeVisible();
});

test("the sign-in survives a restart", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Avery Newcombe") });
  await findText(phone, EMPTY_HOME_TEXT).waitFor();

  await restartApp(phone);

  await expect(findText(phone, EMPTY_HOME_TEXT)).toBeVisible();
});

test("a reinstall finds the same spot", async ({ openPhone }) => {
  const { sam } = await seedSaturdaySkins();
  const phone = await openPhone();

  await completeSignUp(phone, sam);

  await expect(findButton(phone, "Score hole 15")).toBeVisible();
});
