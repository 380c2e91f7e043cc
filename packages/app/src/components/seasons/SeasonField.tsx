import { type ReactNode, useEffect } from "react";
import { getActiveSeasonsSource } from "@/api/competitionSources";
import { useLiveData } from "@/hooks/useLiveData";
import { SeasonPicker } from "./SeasonPicker";

interface SeasonFieldProps {
  groupId: string;
  isSim: boolean;
  seasonId: string | null;
  onChange(seasonId: string | null): void;
}

/** Picks a new outing's season, and clears the choice once that season is no longer offered. */
export function SeasonField({ groupId, isSim, seasonId, onChange }: SeasonFieldProps): ReactNode {
  const seasons = useLiveData(getActiveSeasonsSource(groupId)).value?.filter((season) => season.isSim === isSim);
  const isSelectionStale = seasonId !== null && seasons?.every((season) => season.id !== seasonId);

  useEffect(() => {
    if (isSelectionStale) onChange(null);
  }, [isSelectionStale, onChange]);

  return <SeasonPicker seasons={seasons ?? []} seasonId={seasonId} onChange={onChange} />;
}
