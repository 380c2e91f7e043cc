import { readUser } from "@turncard/functions/access/roles";
import type { Mail, Mailer } from "@turncard/functions/auth/mailer";
import { requestCode } from "@turncard/functions/auth/requestCode";
import { getSignInCodeReference } from "@turncard/functions/auth/signInCodes";
import { verifyCode } from "@turncard/functions/auth/verifyCode";
import { requestCodeCallable } from "@turncard/lib/callables/auth";
import { getServerTimeCallable } from "@turncard/lib/callables/clock";
import { range } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import { describe, expect, onTestFinished, test } from "vitest";
import { signInWithCode } from "@/api/auth";
import { callFunction } from "@/api/callFunction";
import type { FirebaseClient } from "@/api/firebaseClient";
import { createAccount, createUniqueEmail, readLatestMail, readSignInCode } from "../../dev/fixtures/accounts";
import { closeClient, connectClient } from "../../dev/fixtures/clients";
import { recordRateLimitEvents } from "../../dev/fixtures/rateLimits";
import { DEVELOPMENT_SERVICES } from "../../dev/fixtures/server";

const NAME = { firstName: "Sam", lastName: "Whitlock" };

async function openClient(): Promise<FirebaseClient> {
  const client = await connectClient();
  onTestFinished(() => closeClient(client));
  return client;
}

/** The email doubles as the client address, so that tests share no rate limit. */
function sendCode(email: string, mailer: Mailer = DEVELOPMENT_SERVICES.mailer): Promise<void> {
  return requestCode({ ...NAME, email }, email, mailer);
}

async function receiveCode(email = createUniqueEmail()): Promise<{ email: string; code: string; wrongCode: string }> {
  await sendCode(email);
  const code = await readSignInCode(email);
  return { email, code, wrongCode: code === "000000" ? "111111" : "000000" };
}

describe("through the deployed functions", () => {
  test("signs up with an emailed code, whatever the email's case and spacing", async () => {
    const client = await openClient();
    const email = createUniqueEmail();

    await callFunction(client, requestCodeCallable, { ...NAME, email: `  ${email.toUpperCase()} ` });
    await signInWithCode(client, email, await readSignInCode(email));

    expect(await readUser(client.auth.currentUser?.uid ?? "")).toMatchObject({ ...NAME, email });
  });

  test("signs in to an existing account without changing its name", async () => {
    const client = await openClient();
    const user = await createAccount("Maya Ortiz");

    await callFunction(client, requestCodeCallable, { ...NAME, email: user.email });
    await signInWithCode(client, user.email, await readSignInCode(user.email));

    expect(await readUser(client.auth.currentUser?.uid ?? "")).toEqual(user);
  });

  test("refuses a malformed email", async () => {
    const request = callFunction(await openClient(), requestCodeCallable, { ...NAME, email: "sam@" });

    await expect(request).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a signed-out call to the api function", async () => {
    await expect(callFunction(await openClient(), getServerTimeCallable, null)).rejects.toMatchObject({
      code: "signedOut",
    });
  });
});

describe("requestCode", () => {
  test("puts the code in the mail's text and HTML", async () => {
    const { email, code } = await receiveCode();

    expect(await readLatestMail(email)).toMatchObject({
      text: expect.stringContaining(code),
      html: expect.stringContaining(code),
    });
  });

  test("does not store the code", async () => {
    const { email, code } = await receiveCode();

    const storedValues = Object.values((await getSignInCodeReference(email).get()).data() ?? {});

    expect(storedValues).toContain("Sam");
    expect(storedValues).not.toContain(code);
  });

  test("sends five codes an hour to one email, under simultaneous requests", async () => {
    const email = createUniqueEmail();
    const mails: Mail[] = [];
    const mailer = { sendMail: async (mail: Mail) => void mails.push(mail) };

    await Promise.allSettled(range(7).map(() => sendCode(email, mailer)));

    expect(mails).toHaveLength(5);
  });

  test("refuses an email's 16th code in a day", async () => {
    const email = createUniqueEmail();
    await recordRateLimitEvents(`signInEmail:${email}`, 15);

    await expect(sendCode(email)).rejects.toMatchObject({ code: "dailyCodeLimit" });
  });

  test("refuses a client address's 1,001st code in an hour", async () => {
    const email = createUniqueEmail();
    await recordRateLimitEvents(`signInAddress:${email}`, 1000);

    await expect(sendCode(email)).rejects.toMatchObject({ code: "networkCodeLimit" });
  });

  test("reports a failed delivery", async () => {
    const mailer = { sendMail: () => Promise.reject(new Error("connection refused")) };

    await expect(sendCode(createUniqueEmail(), mailer)).rejects.toMatchObject({ code: "mailFailed" });
  });
});

describe("verifyCode", () => {
  test("refuses a wrong code", async () => {
    const { email, wrongCode } = await receiveCode();

    await expect(verifyCode(email, wrongCode)).rejects.toMatchObject({ code: "codeMismatch" });
  });

  test("accepts the right code on the fifth attempt", async () => {
    const { email, code, wrongCode } = await receiveCode();
    await Promise.allSettled(range(4).map(() => verifyCode(email, wrongCode)));

    await expect(verifyCode(email, code)).resolves.toEqual(expect.any(String));
  });

  test("refuses the right code after five wrong ones", async () => {
    const { email, code, wrongCode } = await receiveCode();
    await Promise.allSettled(range(5).map(() => verifyCode(email, wrongCode)));

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: "codeLocked" });
  });

  test("compares five of ten simultaneous guesses", async () => {
    const { email, wrongCode } = await receiveCode();

    await Promise.allSettled(range(10).map(() => verifyCode(email, wrongCode)));

    expect((await getSignInCodeReference(email).get()).data()?.failedAttemptCount).toBe(5);
  });

  test("accepts a code once", async () => {
    const { email, code } = await receiveCode();
    await verifyCode(email, code);

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: "codeExpired" });
  });

  test("refuses an expired code", async () => {
    const { email, code } = await receiveCode();
    await getSignInCodeReference(email).update({ expiresAt: Timestamp.fromMillis(Date.now() - 1) });

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: "codeExpired" });
  });
});
