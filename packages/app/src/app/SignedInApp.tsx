import { type ReactNode, useEffect } from "react";
import { signOutUser } from "@/api/auth";
import { getUserSource } from "@/api/userSources";
import { LoadFailure } from "@/components/common/LoadFailure";
import { CurrentUserContext } from "@/hooks/useCurrentUser";
import { useLiveData } from "@/hooks/useLiveData";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { RootNavigator } from "@/navigators/RootNavigator";
import { clearUserStorage } from "@/stores/clearUserStorage";
import { Screen } from "@/ui/Screen";
import { LaunchScreen } from "./LaunchScreen";
import { NavigationRoot } from "./NavigationRoot";

export function SignedInApp(): ReactNode {
  const { firebase } = useServices();
  const { userId } = useSession();
  const user = useLiveData(getUserSource(userId));
  const isAccountDeleted = user.errorCode === "notFound";
  useEffect(() => {
    if (isAccountDeleted) void signOutUser(firebase).then(() => clearUserStorage(userId));
  }, [isAccountDeleted, firebase, userId]);

  if (user.value) {
    return (
      <CurrentUserContext value={user.value}>
        <NavigationRoot>
          <RootNavigator />
        </NavigationRoot>
      </CurrentUserContext>
    );
  }
  if (isAccountDeleted || !(user.errorCode || user.isOffline)) return <LaunchScreen />;
  return (
    <Screen>
      <LoadFailure data={user} />
    </Screen>
  );
}
