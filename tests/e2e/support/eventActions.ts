import type { Page } from "@playwright/test";
import { readDocument } from "@turncard/functions/database/documents";
import { getJoinCodeReference } from "@turncard/functions/join/joinCodes";
import { readOuting } from "@turncard/functions/outings/outingDocuments";
import { readTrip } from "@turncard/functions/trips/tripDocuments";
import type { Outing } from "@turncard/lib/schema/outing";
import { createUniqueEmail } from "../../../dev/fixtures/accounts";
import { findButton, findLabel, findText, tapButton, tapTab } from "./actions";
import { waitForSheetToClose } from "./outingActions";
import { completeSignUp } from "./signUp";

/** What is printed on a scorecard of 9 or 18 holes. */
interface PrintedCard {
  name: string;
  pars: readonly number[];
  strokeIndexes: readonly number[];
  rating?: number | null;
  slope?: number | null;
}

export function signUpAs(phone: Page, firstName: string, lastName: string): Promise<void> {
  return completeSignUp(phone, { firstName, lastName, email: createUniqueEmail() });
}

/** Adds and selects a course in the Course step of Create Outing or Open day. */
export async function addCourse(phone: Page, { name, pars, strokeIndexes, rating, slope }: PrintedCard): Promise<void> {
  await tapButton(phone, "Add a course");
  await findLabel(phone, "Course name").fill(name);
  await findLabel(phone, "Rating").fill(String(rating ?? ""));
  await findLabel(phone, "Slope").fill(String(slope ?? ""));
  await tapButton(phone, "Paste");
  await findLabel(phone, "Scorecard rows").fill(`Par ${pars.join(" ")}\nHCP ${strokeIndexes.join(" ")}`);
  await tapButton(phone, "Fill the card");
  await waitForSheetToClose(phone);
  await tapButton(phone, "Use this course");
}

/** Returns the join code in the header of the open outing or trip. */
export async function readJoinCode(phone: Page): Promise<string> {
  return findButton(phone, /^Invite and share\. Code /)
    .getByText(/^[A-Z2-9]{6}$/)
    .innerText();
}

/** Returns the outing whose leaderboard is open, for the fixtures that score other foursomes. */
export async function readOpenOuting(phone: Page): Promise<Outing> {
  await findButton(phone, /^Format: /).waitFor();
  const { kind, targetId } = await readDocument(getJoinCodeReference(await readJoinCode(phone)));
  if (kind === "outing") return readOuting(targetId);

  const outingId = (await readTrip(targetId)).days.find((day) => day.status === "open")?.outingId;
  if (!outingId) throw new Error(`trip ${targetId} has no open day`);
  return readOuting(outingId);
}

/** Joins an outing or a trip from Home. */
export async function joinWithCode(phone: Page, code: string, eventName: string): Promise<void> {
  await tapButton(phone, "Join with code");
  await findLabel(phone, "Join code").fill(code);
  await tapButton(phone, `Join ${eventName}`);
}

/** Types `scores` on the keypad, from its selected cell on. */
export async function tapScoreKeys(phone: Page, scores: readonly number[]): Promise<void> {
  for (const score of scores) await tapButton(phone, String(score));
}

/** Finishes the open outing, whose cards must be complete, and waits for its final leaderboard. */
export async function finishOuting(phone: Page): Promise<void> {
  await tapTab(phone, "Manage");
  await tapButton(phone, "Finish outing");
  await findText(phone, "Ready to finish").waitFor();
  await tapButton(phone, "Finish and post results");
  await findButton(phone, /^(Settle up|Share results)$/).waitFor();
}
