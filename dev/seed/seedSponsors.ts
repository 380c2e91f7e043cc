import type { Outing } from "@turncard/lib/schema/outing";
import { saveTestSponsor, storeTestLogo } from "../fixtures/sponsors";

const SPONSORS = [
  { name: "Alder & Pine Brewing", tier: 1, logoName: "badge" },
  { name: "Harbor Savings Bank", tier: 2, logoName: "dark" },
  { name: "Kestrel Motors", tier: 2, logoName: "wide" },
  { name: "Lakeside Family Dental", tier: 3, logoName: "white" },
  { name: "Nolan's Hardware", tier: 3, logoName: null },
] as const;

export async function seedSponsors(outing: Outing): Promise<void> {
  for (const { name, tier, logoName } of SPONSORS) {
    const logoUrl = logoName && (await storeTestLogo(logoName, outing.createdBy));
    await saveTestSponsor(outing, { name, tier, logoUrl });
  }
}
