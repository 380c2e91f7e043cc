import { RequestError } from "@turncard/lib/errors/RequestError";
import { createVenmoLinks, type VenmoPayment } from "@turncard/lib/settlement/venmo";
import { openURL } from "expo-linking";

/** Opens a prefilled payment in the Venmo app, or on its website when the phone rejects the app's link. */
export async function openVenmo(payment: VenmoPayment): Promise<void> {
  const { appUrl, webUrl } = createVenmoLinks(payment);
  try {
    await openURL(appUrl).catch(() => openURL(webUrl));
  } catch (error) {
    throw new RequestError("venmoUnavailable", "no app accepted the Venmo app link or web link", { cause: error });
  }
}
