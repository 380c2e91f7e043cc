import { describeGroupHandicap } from "@turncard/lib/handicap/handicapDescriptions";
import { formatOptionalIndex } from "@turncard/lib/handicap/handicapText";
import type { Member } from "@turncard/lib/schema/group";
import type { GroupHandicap } from "@turncard/lib/schema/groupHandicap";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useRootNavigation } from "@/navigators/rootStack";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface GroupHandicapRowProps {
  member: Member;
  handicap: GroupHandicap;
  isOwn: boolean;
  /** Shows the index as the seed field. */
  canSeed: boolean;
  onSeed(): void;
}

export function GroupHandicapRow({ member, handicap, isOwn, canSeed, onSeed }: GroupHandicapRowProps): ReactNode {
  const navigation = useRootNavigation();
  const indexText = formatOptionalIndex(handicap.index);
  const source = describeGroupHandicap(handicap);
  return (
    <Row gap={0} style={isOwn && styles.ownRow}>
      <Stack isFlexible>
        <ListRow
          aria-label={[member.name, ...(handicap.index === null ? [] : [indexText]), source].join(", ")}
          title={member.name}
          subtitle={joinDetails(isOwn && "You", member.userId === null && "Guest", source)}
          trailing={!canSeed && <Text variant="number">{indexText}</Text>}
          hasChevron={!canSeed}
          onPress={() =>
            navigation.navigate("Member", { groupId: member.groupId, memberId: member.id, isSim: handicap.isSim })
          }
        />
      </Stack>
      {canSeed && (
        <Touchable aria-label={`Seed ${member.name}`} onPress={() => onSeed()} style={styles.seedField}>
          {handicap.index === null ? (
            <Text variant="detailStrong" color="brand">
              Seed
            </Text>
          ) : (
            <Text variant="number">{indexText}</Text>
          )}
          <Icon name="pencil-outline" size={16} color="brand" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  ownRow: { backgroundColor: theme.colors.brandTint },
  seedField: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: theme.getSpacing(1),
    minWidth: theme.getSpacing(11),
    minHeight: theme.touchTarget,
    marginRight: theme.getSpacing(2),
    paddingHorizontal: theme.getSpacing(1),
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.surface,
  },
}));
