import type { GuideTopic } from "@turncard/lib/guide/guidePages";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { TOPIC_ICONS } from "@/components/guide/topicIcons";
import { useRootNavigation } from "@/navigators/rootStack";
import { Icon } from "@/ui/Icon";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface BetTermsRowProps {
  topic: GuideTopic;
  /** Shown with the topic's icon. */
  title?: string;
  terms: string;
}

/** Says who pays what in a game or a junk bet, and opens its page in the Game Guide. */
export function BetTermsRow({ topic, title, terms }: BetTermsRowProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={`${joinDetails(title, terms)} Open the guide`}
      onPress={() => navigation.navigate("GuidePage", { topic })}
    >
      <Row gap={1.25} style={styles.row}>
        {title ? <IconCircle icon={TOPIC_ICONS[topic]} /> : null}
        <Stack isFlexible>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant="caption" color="muted">
            {terms}
          </Text>
        </Stack>
        <Icon name="help-circle-outline" size={20} color="brand" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.touchTarget, paddingHorizontal: theme.getSpacing(1.5), paddingVertical: theme.getSpacing(1) },
}));
