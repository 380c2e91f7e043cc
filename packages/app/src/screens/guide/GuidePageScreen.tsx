import { GUIDE_PAGES, GUIDE_SUMMARIES, GUIDE_TITLES } from "@turncard/lib/guide/guidePages";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { TOPIC_ICONS } from "@/components/guide/topicIcons";
import { WorkedExample } from "@/components/guide/WorkedExample";
import type { RootScreenProps } from "@/navigators/rootStack";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { ScreenBody } from "@/ui/ScreenBody";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export function GuidePageScreen({ route }: RootScreenProps<"GuidePage">): ReactNode {
  const { topic } = route.params;
  const { rules, money } = GUIDE_PAGES[topic];
  return (
    <Screen>
      <ScreenHeader title={GUIDE_TITLES[topic]} subtitle="Game Guide" />
      <ScreenBody>
        <Card background="header">
          <Row gap={2}>
            <Icon name={TOPIC_ICONS[topic]} size={44} color="accent" />
            <Text variant="heading" color="onHeader" style={styles.flexible}>
              {GUIDE_SUMMARIES[topic]}
            </Text>
          </Row>
        </Card>
        <Section title="How it's played">
          <Card gap={1.5}>
            {rules.map((rule, index) => (
              <Row key={rule} gap={1.5} style={styles.rule}>
                <Text variant="numberSmall" color="brand">
                  {index + 1}
                </Text>
                <Text variant="detail" style={styles.flexible}>
                  {rule}
                </Text>
              </Row>
            ))}
          </Card>
        </Section>
        <Section title="Who pays">
          <Card>
            <Text variant="detail">{money}</Text>
          </Card>
        </Section>
        <WorkedExample topic={topic} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ rule: { alignItems: "baseline" }, flexible: { flex: 1 } });
