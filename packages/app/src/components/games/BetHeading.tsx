import type { GuideTopic } from "@turncard/lib/guide/guidePages";
import type { ReactNode } from "react";
import { TOPIC_ICONS } from "@/components/guide/topicIcons";
import { useRootNavigation } from "@/navigators/rootStack";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

interface BetHeadingProps {
  topic: GuideTopic;
  title: string;
  /** Who pays what. */
  terms: string;
}

/** A row that summarises a game or a junk bet and opens its page in the Game Guide. */
export function BetHeading({ topic, title, terms }: BetHeadingProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={TOPIC_ICONS[topic]}
      title={title}
      subtitle={terms}
      aria-label={`${title}. ${terms} Open the guide`}
      trailing={<Icon name="help-circle-outline" color="muted" />}
      hasChevron={false}
      onPress={() => navigation.navigate("GuidePage", { topic })}
    />
  );
}
