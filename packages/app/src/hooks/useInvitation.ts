import type { Outing } from "@turncard/lib/schema/outing";
import { getTripSource } from "@/api/competitionSources";
import { useLiveData } from "./useLiveData";

/** Returns the name and join code to share for `outing`. A trip day shares the trip's, undefined until it has loaded. */
export function useInvitation(outing: Outing | undefined): Pick<Outing, "name" | "code"> | undefined {
  const trip = useLiveData(outing?.tripId ? getTripSource(outing.tripId) : null).value;
  return outing?.tripId ? trip : outing;
}
