import type { Page } from "@playwright/test";
import type { SignUp } from "@turncard/lib/callables/auth";
import { readSignInCode } from "../../../dev/fixtures/accounts";
import { findLabel, tapButton } from "./actions";

/** Fills in the sign-up form and waits for the code screen. */
export async function requestSignInCode(phone: Page, { firstName, lastName, email }: SignUp): Promise<void> {
  await findLabel(phone, "First name").fill(firstName);
  await findLabel(phone, "Last name").fill(lastName);
  await findLabel(phone, "Email").fill(email);
  await tapButton(phone, "Email me a code");
  await findLabel(phone, "Six-digit code").waitFor();
}

export async function enterEmailedCode(phone: Page, email: string): Promise<void> {
  await findLabel(phone, "Six-digit code").fill(await readSignInCode(email));
}

export async function completeSignUp(phone: Page, signUp: SignUp): Promise<void> {
  await requestSignInCode(phone, signUp);
  await enterEmailedCode(phone, signUp.email);
}
