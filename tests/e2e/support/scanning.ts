import type { Locator, Page } from "@playwright/test";
import { PHONE_FAULT_KEY, type PhoneFault } from "../../../dev/backend/phoneFaults";
import { createPlainImage } from "../../../dev/fixtures/cards";
import { findButton, tapButton } from "./actions";

/** Passing null clears the fault. */
export async function setPhoneFault(phone: Page, fault: PhoneFault | null): Promise<void> {
  await phone.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: PHONE_FAULT_KEY,
    value: fault ?? "",
  });
}

/** Answers Scan Card's camera or gallery with `photo`: a file's path, its bytes or, by default, a plain image. */
export async function choosePhoto(phone: Page, photo?: string | Buffer, buttonName = "Take photo"): Promise<void> {
  const contents = photo ?? (await createPlainImage().jpeg().toBuffer());
  const [fileChooser] = await Promise.all([phone.waitForEvent("filechooser"), tapButton(phone, buttonName)]);
  await fileChooser.setFiles(
    typeof contents === "string" ? contents : { name: "card.jpg", mimeType: "image/jpeg", buffer: contents },
  );
}

/** Scans `photo`, starting on the leaderboard. */
export async function scanCard(phone: Page, photo?: string | Buffer): Promise<void> {
  await tapButton(phone, "Scan card");
  await choosePhoto(phone, photo);
}

/** The timeout allows for the cold start of two functions and the reader. */
export async function acceptRows(phone: Page): Promise<void> {
  await findButton(phone, "These rows are right").click({ timeout: 120_000 });
}

export function findReviewCells(phone: Page): Locator {
  return findButton(phone, /needs a check$/);
}

export function findPhoto(phone: Page): Locator {
  return phone.getByRole("img", { name: "Photo of the scorecard" });
}
