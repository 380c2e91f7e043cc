import type { ReactNode } from "react";
import { RootStack } from "./rootStack";
import { renderCardRoutes } from "./routes/cardRoutes";
import { renderCompetitionRoutes } from "./routes/competitionRoutes";
import { renderCoreRoutes } from "./routes/coreRoutes";
import { renderGameRoutes } from "./routes/gameRoutes";
import { renderGroupRoutes } from "./routes/groupRoutes";
import { renderManageRoutes } from "./routes/manageRoutes";
import { renderSponsorRoutes } from "./routes/sponsorRoutes";

export function RootNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {renderCoreRoutes()}
      {renderManageRoutes()}
      {renderGameRoutes()}
      {renderCardRoutes()}
      {renderGroupRoutes()}
      {renderCompetitionRoutes()}
      {renderSponsorRoutes()}
    </RootStack.Navigator>
  );
}
