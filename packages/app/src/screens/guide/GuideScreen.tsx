import { FORMAT_SUMMARIES, GAME_SUMMARIES, JUNK_SUMMARIES } from "@turncard/lib/games/descriptions";
import { GUIDE_TITLES, type GuideTopic } from "@turncard/lib/guide/guidePages";
import { formatSchema, gameTypeSchema, junkTypeSchema } from "@turncard/lib/schema/gameConfig";
import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import { TOPIC_ICONS } from "@/components/guide/topicIcons";
import { useRootNavigation } from "@/navigators/rootStack";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScreenBody } from "@/ui/ScreenBody";
import { ScreenHeader } from "@/ui/ScreenHeader";

export function GuideScreen(): ReactNode {
  const navigation = useRootNavigation();

  function renderSection<Topic extends GuideTopic>(
    title: string,
    topics: readonly Topic[],
    summaries: Record<Topic, string>,
  ): ReactNode {
    return (
      <ListSection title={title}>
        {topics.map((topic) => (
          <ListRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={GUIDE_TITLES[topic]}
            subtitle={summaries[topic]}
            onPress={() => navigation.navigate("GuidePage", { topic })}
          />
        ))}
      </ListSection>
    );
  }

  return (
    <Screen>
      <ScreenHeader isRoot title="Game Guide" />
      <ScreenBody>
        {renderSection("Money games", gameTypeSchema.options, GAME_SUMMARIES)}
        {renderSection("Junk", junkTypeSchema.options, JUNK_SUMMARIES)}
        {renderSection("Formats", formatSchema.options, FORMAT_SUMMARIES)}
      </ScreenBody>
    </Screen>
  );
}
