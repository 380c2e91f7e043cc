import type { Outing } from "@turncard/lib/schema/outing";
import { groupHomeOutings } from "@turncard/lib/scoring/homeOutings";
import { toCalendarDate } from "@turncard/lib/text/dates";
import { getFullName, getInitials } from "@turncard/lib/text/names";
import type { ReactNode } from "react";
import { getUserOutingsSource } from "@/api/outingSources";
import { HomeClaims } from "@/components/claims/HomeClaims";
import { LiveScreen } from "@/components/common/LiveScreen";
import { HomeCompetitions } from "@/components/competitions/HomeCompetitions";
import { ActionTile } from "@/components/home/ActionTile";
import { FeaturedOutingCard } from "@/components/home/FeaturedOutingCard";
import { NoOutingCard } from "@/components/home/NoOutingCard";
import { OutingExplanation } from "@/components/home/OutingExplanation";
import { OutingListSection } from "@/components/outing/OutingListSection";
import { NewTripTile } from "@/components/trips/NewTripTile";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useLiveData } from "@/hooks/useLiveData";
import { useRootNavigation } from "@/navigators/rootStack";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { Touchable } from "@/ui/Touchable";

const RECENT_OUTING_COUNT = 3;
const MINUTE_MS = 60_000;

function getGreeting(hour: number): string {
  if (hour < 12) return "Morning";
  // "Afternoon" leaves no room for a name at 320 points.
  return hour < 18 ? "Hello" : "Evening";
}

export function HomeScreen(): ReactNode {
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const now = new Date(useCurrentTime(MINUTE_MS));
  const userOutings = useLiveData(getUserOutingsSource(user.id));

  function renderBody(outings: Outing[]): ReactNode {
    const today = toCalendarDate(now);
    const { featured, open, finished } = groupHomeOutings(outings, today);
    return (
      <ScreenBody>
        {featured ? (
          <FeaturedOutingCard outing={featured} isUpcoming={featured.date > today} />
        ) : (
          <NoOutingCard hasPlayed={finished.length > 0} />
        )}
        <Row>
          <ActionTile icon="pound" label="Join with code" onPress={() => navigation.navigate("Join")} />
          <ActionTile icon="plus" label="New outing" onPress={() => navigation.navigate("CreateOuting")} />
          <NewTripTile />
        </Row>
        <HomeClaims />
        <OutingListSection title="Outings" outings={open} />
        <HomeCompetitions />
        <OutingListSection title="Recent results" outings={finished.slice(0, RECENT_OUTING_COUNT)} />
        {outings.length === 0 && <OutingExplanation />}
      </ScreenBody>
    );
  }

  return (
    <LiveScreen
      isRoot
      title={`${getGreeting(now.getHours())}, ${user.firstName}`}
      trailing={
        <Touchable aria-label="Account" onPress={() => navigation.navigate("Account")}>
          <IconCircle initials={getInitials(getFullName(user))} />
        </Touchable>
      }
      data={userOutings}
    >
      {renderBody}
    </LiveScreen>
  );
}
