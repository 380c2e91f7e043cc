import { deleteSeasonCallable, seasonNameSchema, updateSeasonCallable } from "@turncard/lib/callables/seasons";
import { canAttachOuting } from "@turncard/lib/competitions/seasonStandings";
import type { Outing } from "@turncard/lib/schema/outing";
import type { Season } from "@turncard/lib/schema/season";
import { pick } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { ListSection } from "@/components/common/ListSection";
import { NameSheet } from "@/components/common/NameSheet";
import { DeleteButton } from "@/components/competitions/DeleteButton";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { ScreenBody } from "@/ui/ScreenBody";
import { Spinner } from "@/ui/Spinner";
import { showToast } from "@/ui/Toast";
import { SeasonOutingSwitch } from "./SeasonOutingSwitch";

interface SeasonSettingsProps {
  season: Season;
  /** The group's latest outings. */
  outings: readonly Outing[];
}

export function SeasonSettings({ season, outings }: SeasonSettingsProps): ReactNode {
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const [isRenaming, setIsRenaming] = useState(false);
  const key = { groupId: season.groupId, seasonId: season.id };
  const isActive = season.status === "active";
  const toggleStatus = useAction(
    () => callFunction(updateSeasonCallable, { ...key, status: isActive ? "ended" : "active" }),
    showToast,
  );
  const listedOutings = outings.filter((outing) =>
    outing.seasonId === null ? canAttachOuting(season, outing) : outing.seasonId === season.id,
  );

  return (
    <ScreenBody>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title="Rename season"
          subtitle={season.name}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon={isActive ? "flag-checkered" : "restart"}
          title={isActive ? "End season" : "Reopen season"}
          subtitle={isActive ? "Marks the standings final. You can reopen it." : "Lets you add outings again."}
          trailing={toggleStatus.isPending && <Spinner />}
          hasChevron={false}
          onPress={toggleStatus.run}
        />
      </ListGroup>
      <ListSection title="Outings that count">
        {listedOutings.map((outing) => (
          <SeasonOutingSwitch key={outing.id} outing={outing} seasonId={season.id} />
        ))}
        {isActive && (
          <ListRow
            icon="plus"
            title="New outing"
            subtitle="It counts toward this season."
            onPress={() =>
              navigation.navigate("CreateOuting", { groupId: season.groupId, season: pick(season, ["id", "isSim"]) })
            }
          />
        )}
      </ListSection>
      <DeleteButton
        noun="season"
        consequence="The standings will be gone for everyone. Its outings and their scores stay."
        onDelete={() => callFunction(deleteSeasonCallable, key)}
      />
      {isRenaming && (
        <NameSheet
          title="Rename season"
          label="Season name"
          initialName={season.name}
          nameSchema={seasonNameSchema}
          onSubmit={(name) => callFunction(updateSeasonCallable, { ...key, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ScreenBody>
  );
}
