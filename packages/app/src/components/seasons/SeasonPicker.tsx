import type { Season } from "@turncard/lib/schema/season";
import { formatCount } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { RadioRow } from "@/ui/RadioRow";
import { Sheet } from "@/ui/Sheet";
import { Spinner } from "@/ui/Spinner";

interface SeasonPickerProps {
  seasons: readonly Season[];
  seasonId: string | null;
  isPending?: boolean;
  onChange(seasonId: string | null): void;
}

/** A card that names the selected season and opens the choices. Renders nothing without `seasons`. */
export function SeasonPicker({ seasons, seasonId, isPending = false, onChange }: SeasonPickerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (seasons.length === 0) return null;

  function selectSeason(selectedId: string | null): void {
    setIsSheetOpen(false);
    if (selectedId !== seasonId) onChange(selectedId);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="trophy-outline"
          title="Season"
          subtitle={seasons.find((season) => season.id === seasonId)?.name ?? "Not in a season"}
          trailing={isPending && <Spinner />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <Sheet title="Count it toward a season" onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {seasons.map(({ id, name, finishedOutingCount }) => (
              <RadioRow
                key={id}
                title={name}
                subtitle={`${formatCount(finishedOutingCount, "outing")} played`}
                isSelected={id === seasonId}
                onPress={() => selectSeason(id)}
              />
            ))}
            <RadioRow title="No season" isSelected={seasonId === null} onPress={() => selectSeason(null)} />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
