import { RequestError } from "@turncard/lib/errors/RequestError";
import { findLogoKey, getMediaPath } from "@turncard/lib/schema/media";
import type { Sponsor } from "@turncard/lib/schema/sponsor";
import { getFirestore } from "firebase-admin/firestore";
import { getMediaReference } from "../media/mediaDocuments";
import type { WebServices } from "../web/webServices";

async function isStoredLogoUrl(logoUrl: string, { isFunctionsUrl }: WebServices): Promise<boolean> {
  const key = findLogoKey(logoUrl);
  if (!key) return false;
  const mediaPath = `/media/${getMediaPath(key)}`;
  if (!logoUrl.endsWith(mediaPath) || !isFunctionsUrl(logoUrl.slice(0, -mediaPath.length))) return false;
  const [snapshot] = await getFirestore().getAll(getMediaReference(key), { fieldMask: ["ownerId"] });
  return snapshot?.exists === true;
}

/** Every spectator's browser loads a logo, so it must be an image that our own media function serves. */
export async function requireStoredLogos(sponsors: readonly Sponsor[], services: WebServices): Promise<void> {
  for (const { logoUrl } of sponsors) {
    if (logoUrl !== null && !(await isStoredLogoUrl(logoUrl, services))) {
      throw new RequestError("invalidLogo", `logoUrl ${logoUrl} is not a stored logo under FUNCTIONS_URL`);
    }
  }
}
