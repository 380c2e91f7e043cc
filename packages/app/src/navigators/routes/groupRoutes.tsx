import type { ReactNode } from "react";
import { RootStack } from "@/navigators/rootStack";
import { AccountScreen } from "@/screens/account/AccountScreen";
import { DeleteAccountScreen } from "@/screens/account/DeleteAccountScreen";
import { ClaimRoundsScreen } from "@/screens/claims/ClaimRoundsScreen";
import { GroupClaimsScreen } from "@/screens/claims/GroupClaimsScreen";
import { LinkGuestScreen } from "@/screens/claims/LinkGuestScreen";
import { GroupOutingsScreen } from "@/screens/groups/GroupOutingsScreen";
import { GroupScreen } from "@/screens/groups/GroupScreen";
import { MemberScreen } from "@/screens/groups/MemberScreen";
import { MembersScreen } from "@/screens/groups/MembersScreen";
import { GroupHandicapScreen } from "@/screens/handicap/GroupHandicapScreen";

export type GroupRoutes = {
  Account: undefined;
  DeleteAccount: undefined;
  ClaimRounds: undefined;
  Group: { groupId: string };
  GroupHandicap: { groupId: string };
  GroupOutings: { groupId: string };
  GroupClaims: { groupId: string };
  Members: { groupId: string };
  Member: { groupId: string; memberId: string; isSim?: boolean };
  LinkGuest: { groupId: string; guestId: string; guestName: string };
};

export function renderGroupRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Account" component={AccountScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <RootStack.Screen name="ClaimRounds" component={ClaimRoundsScreen} />
      <RootStack.Screen name="Group" component={GroupScreen} />
      <RootStack.Screen name="GroupHandicap" component={GroupHandicapScreen} />
      <RootStack.Screen name="GroupOutings" component={GroupOutingsScreen} />
      <RootStack.Screen name="GroupClaims" component={GroupClaimsScreen} />
      <RootStack.Screen name="Members" component={MembersScreen} />
      <RootStack.Screen name="Member" component={MemberScreen} />
      <RootStack.Screen name="LinkGuest" component={LinkGuestScreen} />
    </RootStack.Group>
  );
}
