import type { ReactNode } from "react";
import { getPersonalHandicapsSource } from "@/api/groupSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { PersonalHandicap } from "@/components/handicap/PersonalHandicap";
import { useAction } from "@/hooks/useAction";
import { combineLiveData, useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { useSettings } from "@/hooks/useSettings";
import { EmptyState } from "@/ui/EmptyState";
import { ListGroup } from "@/ui/ListGroup";
import { ScreenBody } from "@/ui/ScreenBody";
import { SwitchRow } from "@/ui/SwitchRow";
import { showToast } from "@/ui/Toast";

export function MyHandicapScreen(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const records = useLiveData(getPersonalHandicapsSource(useSession().userId));
  const setEnabled = useAction(
    (isPersonalHandicapEnabled: boolean) => updateSettings({ isPersonalHandicapEnabled }),
    showToast,
  );

  return (
    <LiveScreen isRoot title="My Handicap" data={combineLiveData({ settings, records })}>
      {(loaded) =>
        loaded.settings.isPersonalHandicapEnabled ? (
          <ScreenBody>
            <PersonalHandicap records={loaded.records} />
            <ListGroup>
              <SwitchRow
                title="Keep a personal handicap"
                subtitle="Only you can see it"
                isOn
                onChange={setEnabled.run}
              />
            </ListGroup>
          </ScreenBody>
        ) : (
          <ScreenBody>
            <EmptyState
              icon="chart-line"
              title="One number for all your golf"
              message="A personal handicap follows you across groups and trips, starting with the rounds you've already played. Only you can see it, and it never changes the strokes a group gives you."
              action={{ label: "Turn on My Handicap", onPress: () => setEnabled.run(true) }}
            />
          </ScreenBody>
        )
      }
    </LiveScreen>
  );
}
