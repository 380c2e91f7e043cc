import type { Group } from "@turncard/lib/schema/group";
import { type ReactNode, useState } from "react";
import { getGroupTripsSource, getLaddersSource, getSeasonsSource } from "@/api/competitionSources";
import { ActionTile } from "@/components/home/ActionTile";
import { NewSeasonSheet } from "@/components/seasons/NewSeasonSheet";
import { NewTripTile } from "@/components/trips/NewTripTile";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Row } from "@/ui/Row";
import { CompetitionSections } from "./CompetitionSections";

interface GroupCompetitionsProps {
  group: Group;
}

/** All of a group's trips, ladders and seasons, and a captain's tiles to create them. */
export function GroupCompetitions({ group: { id: groupId, captainIds } }: GroupCompetitionsProps): ReactNode {
  const navigation = useRootNavigation();
  const { userId } = useSession();
  const [isSeasonSheetOpen, setIsSeasonSheetOpen] = useState(false);
  const trips = useLiveData(getGroupTripsSource(groupId));
  const ladders = useLiveData(getLaddersSource(groupId));
  const seasons = useLiveData(getSeasonsSource(groupId));
  return (
    <>
      <CompetitionSections trips={trips} ladders={ladders} seasons={seasons} />
      {captainIds.includes(userId) && (
        <Row>
          <ActionTile icon="ladder" label="New ladder" onPress={() => navigation.navigate("EditLadder", { groupId })} />
          <ActionTile icon="trophy-outline" label="New season" onPress={() => setIsSeasonSheetOpen(true)} />
          <NewTripTile groupId={groupId} />
        </Row>
      )}
      {isSeasonSheetOpen && <NewSeasonSheet groupId={groupId} onClose={() => setIsSeasonSheetOpen(false)} />}
    </>
  );
}
