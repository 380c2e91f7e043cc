import type { Ladder } from "@turncard/lib/schema/ladder";
import type { Season } from "@turncard/lib/schema/season";
import type { Trip } from "@turncard/lib/schema/trip";
import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import { combineLiveData, type LiveData } from "@/hooks/useLiveData";
import { Banner } from "@/ui/Banner";
import { LadderRow } from "./LadderRow";
import { SeasonRow } from "./SeasonRow";
import { TripRow } from "./TripRow";

interface CompetitionSectionsProps {
  trips: LiveData<Trip[]>;
  ladders: LiveData<Ladder[]>;
  seasons: LiveData<Season[]>;
}

/** Lists competitions with the user's standing in each. A list shows as soon as it has loaded. */
export function CompetitionSections({ trips, ladders, seasons }: CompetitionSectionsProps): ReactNode {
  const { errorCode, retry } = combineLiveData({ trips, ladders, seasons });
  return (
    <>
      {errorCode && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message="Couldn't load trips, ladders and seasons. Tap to retry."
          onPress={retry}
        />
      )}
      <ListSection title="Trips">
        {trips.value?.map((trip) => (
          <TripRow key={trip.id} trip={trip} />
        ))}
      </ListSection>
      <ListSection title="Ladders and seasons">
        {ladders.value?.map((ladder) => (
          <LadderRow key={ladder.id} ladder={ladder} />
        ))}
        {seasons.value?.map((season) => (
          <SeasonRow key={season.id} season={season} />
        ))}
      </ListSection>
    </>
  );
}
