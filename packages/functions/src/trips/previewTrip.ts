import type { TripPreview } from "@turncard/lib/callables/tripPreview";
import type { User } from "@turncard/lib/schema/user";

// SLOT(trips)
export async function previewTrip(tripId: string, _user: User): Promise<TripPreview> {
  return { kind: "trip", tripId };
}
