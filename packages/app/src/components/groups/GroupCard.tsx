import type { Group } from "@turncard/lib/schema/group";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { getGroupOutingsSource } from "@/api/outingSources";
import { OutingRow } from "@/components/outing/OutingRow";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListGroup } from "@/ui/ListGroup";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { GroupStats } from "./GroupStats";

const LISTED_OUTING_COUNT = 3;

interface GroupCardProps {
  group: Group;
}

/** A group's name and numbers, over its latest outings. */
export function GroupCard({ group }: GroupCardProps): ReactNode {
  const navigation = useRootNavigation();
  const { userId } = useSession();
  const latestOutings = useLiveData(getGroupOutingsSource(group.id, LISTED_OUTING_COUNT)).value ?? [];
  return (
    <Card padding={0}>
      <Touchable
        aria-label={group.name}
        onPress={() => navigation.navigate("Group", { groupId: group.id })}
        style={styles.summary}
      >
        <Row>
          <Text variant="heading" color="onHeader" numberOfLines={2} style={styles.name}>
            {group.name}
          </Text>
          {group.captainIds.includes(userId) && <Badge tone="onHeader" label="Captain" />}
          <Icon name="chevron-right" color="onHeaderMuted" />
        </Row>
        <GroupStats groupId={group.id} />
      </Touchable>
      <ListGroup>
        {latestOutings.map((outing) => (
          <OutingRow key={outing.id} outing={outing} />
        ))}
      </ListGroup>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.getSpacing(1.5), padding: theme.getSpacing(2), backgroundColor: theme.colors.header },
  name: { flex: 1 },
}));
