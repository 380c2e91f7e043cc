import { formatCalendarDate } from "@turncard/lib/text/dates";
import { HOLE_RANGE_LABELS } from "@turncard/lib/text/labels";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import { useInvitation } from "@/hooks/useInvitation";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { ListRow } from "@/ui/ListRow";

interface OutingLinksProps {
  state: OutingState;
}

export function OutingLinks({ state: { outing, group, isCaptain } }: OutingLinksProps): ReactNode {
  const navigation = useRootNavigation();
  const { id: outingId, groupId, tripId, sponsors } = outing;
  const invitation = useInvitation(outing);
  const isOpen = outing.status === "open";
  return (
    <ListSection title="Outing">
      <ListRow
        icon="golf"
        title={outing.course.name}
        subtitle={joinDetails(
          formatCalendarDate(outing.date),
          HOLE_RANGE_LABELS[outing.holeRange],
          "See who gets strokes",
        )}
        onPress={() => navigation.navigate("StrokesPreview", { outingId })}
      />
      <ListRow
        icon="share-variant-outline"
        title={isOpen ? "Invite and share" : "Share results"}
        subtitle={joinDetails(isOpen && invitation && `Code ${invitation.code}`, "Web leaderboard and TV")}
        onPress={() => navigation.navigate("Invite", { outingId })}
      />
      {(isCaptain || sponsors.length > 0) && (
        <ListRow
          icon="star-outline"
          title="Sponsors"
          subtitle={sponsors.length > 0 ? formatCount(sponsors.length, "sponsor") : "None yet"}
          onPress={() => navigation.navigate("Sponsors", { outingId })}
        />
      )}
      {tripId !== null && (
        <ListRow
          icon="bag-suitcase-outline"
          title="Trip"
          subtitle="This outing is one of its days"
          onPress={() => navigation.navigate("Trip", { tripId }, { pop: true })}
        />
      )}
      <ListRow
        icon="account-group-outline"
        title={group.name}
        subtitle="Members, handicaps and captains"
        onPress={() => navigation.navigate("Group", { groupId })}
      />
    </ListSection>
  );
}
