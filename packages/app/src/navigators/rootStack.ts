import { useNavigation } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { CardRoutes } from "./routes/cardRoutes";
import type { CompetitionRoutes } from "./routes/competitionRoutes";
import type { CoreRoutes } from "./routes/coreRoutes";
import type { GameRoutes } from "./routes/gameRoutes";
import type { GroupRoutes } from "./routes/groupRoutes";
import type { ManageRoutes } from "./routes/manageRoutes";
import type { SponsorRoutes } from "./routes/sponsorRoutes";

type RootRoutes = CoreRoutes & ManageRoutes & GameRoutes & CardRoutes & GroupRoutes & CompetitionRoutes & SponsorRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const RootStack = createNativeStackNavigator<RootRoutes>();

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation();
}
