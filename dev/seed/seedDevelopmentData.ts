import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { seedCompetitions } from "./seedCompetitions";
import { seedGroupHistory } from "./seedGroupHistory";
import { seedJunk } from "./seedJunk";
import { seedMessages } from "./seedMessages";
import { seedSampleCardScores } from "./seedSampleCardScores";
import { seedSaturdaySkins } from "./seedSaturdaySkins";
import { seedSponsors } from "./seedSponsors";

interface DevelopmentData {
  outing: Outing;
  logins: { user: User; role: string }[];
}

export async function seedDevelopmentData(): Promise<DevelopmentData> {
  const saturdaySkins = await seedSaturdaySkins({ getEmail: (firstName) => `${firstName}@turncard.test` });
  const { outing, maya, sam, lena } = saturdaySkins;
  await seedSampleCardScores(outing);
  await seedJunk(outing);
  await seedSponsors(outing);
  await seedMessages(saturdaySkins);
  await seedCompetitions(saturdaySkins, await seedGroupHistory(saturdaySkins));
  return {
    outing,
    logins: [
      { user: maya, role: "the captain" },
      { user: sam, role: "a player" },
      { user: lena, role: "not joined yet, with a spot saved" },
    ],
  };
}
