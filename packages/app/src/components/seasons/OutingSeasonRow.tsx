import { setOutingSeasonCallable } from "@turncard/lib/callables/seasons";
import { canAttachOuting } from "@turncard/lib/competitions/seasonStandings";
import type { ReactNode } from "react";
import { getSeasonsSource } from "@/api/competitionSources";
import { SeasonRow } from "@/components/competitions/SeasonRow";
import { useAction } from "@/hooks/useAction";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import type { OutingState } from "@/stores/outingState";
import { ListGroup } from "@/ui/ListGroup";
import { showToast } from "@/ui/Toast";
import { SeasonPicker } from "./SeasonPicker";

interface OutingSeasonRowProps {
  state: OutingState;
}

/** Lets a captain attach or detach the outing. A player sees the season that it counts toward. */
export function OutingSeasonRow({ state: { outing, isCaptain } }: OutingSeasonRowProps): ReactNode {
  const { callFunction } = useSession();
  const seasons = useLiveData(getSeasonsSource(outing.groupId)).value ?? [];
  const attachedSeason = seasons.find((season) => season.id === outing.seasonId);
  const setSeason = useAction(
    (seasonId: string | null) => callFunction(setOutingSeasonCallable, { outingId: outing.id, seasonId }),
    showToast,
  );

  if (!isCaptain)
    return (
      attachedSeason && (
        <ListGroup>
          <SeasonRow season={attachedSeason} />
        </ListGroup>
      )
    );
  return (
    <SeasonPicker
      seasons={seasons.filter((season) => season === attachedSeason || canAttachOuting(season, outing))}
      seasonId={outing.seasonId}
      isPending={setSeason.isPending}
      onChange={setSeason.run}
    />
  );
}
