import type { LadderKey } from "@turncard/lib/callables/ladders";
import type { SeasonKey } from "@turncard/lib/callables/seasons";
import type { TripDayKey } from "@turncard/lib/callables/trips";
import type { ReactNode } from "react";
import { RootStack } from "@/navigators/rootStack";
import { type TripTabName, TripTabs } from "@/navigators/TripTabs";
import { EditLadderScreen } from "@/screens/ladders/EditLadderScreen";
import { LadderScreen } from "@/screens/ladders/LadderScreen";
import { ManageSeasonScreen } from "@/screens/seasons/ManageSeasonScreen";
import { SeasonRoundsScreen } from "@/screens/seasons/SeasonRoundsScreen";
import { SeasonScreen } from "@/screens/seasons/SeasonScreen";
import { OpenTripDayScreen } from "@/screens/trips/OpenTripDayScreen";
import { TripDayScreen } from "@/screens/trips/TripDayScreen";
import { TripInviteScreen } from "@/screens/trips/TripInviteScreen";
import { TripPlayersScreen } from "@/screens/trips/TripPlayersScreen";
import { TripRoundsScreen } from "@/screens/trips/TripRoundsScreen";

export type CompetitionRoutes = {
  Trip: { tripId: string; screen?: TripTabName };
  TripInvite: { tripId: string };
  TripPlayers: { tripId: string };
  TripRounds: { tripId: string; memberId: string };
  /** A `dayId` that the trip does not have pencils in a new day. */
  TripDay: TripDayKey;
  OpenTripDay: TripDayKey;
  Ladder: LadderKey;
  /** Without `ladderId`, it creates a ladder. */
  EditLadder: { groupId: string; ladderId?: string };
  Season: SeasonKey;
  ManageSeason: SeasonKey;
  SeasonRounds: SeasonKey & { memberId: string };
};

export function renderCompetitionRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Trip" component={TripTabs} getId={({ params }) => params.tripId} />
      <RootStack.Screen name="TripInvite" component={TripInviteScreen} />
      <RootStack.Screen name="TripPlayers" component={TripPlayersScreen} />
      <RootStack.Screen name="TripRounds" component={TripRoundsScreen} />
      <RootStack.Screen name="TripDay" component={TripDayScreen} />
      <RootStack.Screen name="OpenTripDay" component={OpenTripDayScreen} />
      <RootStack.Screen name="Ladder" component={LadderScreen} getId={({ params }) => params.ladderId} />
      <RootStack.Screen name="EditLadder" component={EditLadderScreen} />
      <RootStack.Screen name="Season" component={SeasonScreen} getId={({ params }) => params.seasonId} />
      <RootStack.Screen name="ManageSeason" component={ManageSeasonScreen} />
      <RootStack.Screen name="SeasonRounds" component={SeasonRoundsScreen} />
    </RootStack.Group>
  );
}
