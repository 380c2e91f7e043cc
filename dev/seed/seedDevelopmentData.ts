import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { seedSaturdaySkins } from "./seedSaturdaySkins";

interface DevelopmentData {
  outing: Outing;
  logins: { user: User; role: string }[];
}

export async function seedDevelopmentData(): Promise<DevelopmentData> {
  const saturdaySkins = await seedSaturdaySkins({ getEmail: (firstName) => `${firstName}@turncard.test` });
  const { outing, maya, sam, lena } = saturdaySkins;
  return {
    outing,
    logins: [
      { user: maya, role: "the captain" },
      { user: sam, role: "a player" },
      { user: lena, role: "not joined yet, with a spot saved" },
    ],
  };
}
