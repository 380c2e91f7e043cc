import { FlashList } from "@shopify/flash-list";
import { moveItem } from "@turncard/lib/competitions/moveItem";
import type { LinkedMember } from "@turncard/lib/schema/linkedMember";
import { partition, sortBy, without } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { ReorderButtons } from "@/components/common/ReorderButtons";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

const FIXED_SCROLL_POSITION = { disabled: true };

interface RungOrderEditorProps {
  /** Everyone who can have a rung. */
  candidates: readonly LinkedMember[];
  /** Top rung first. */
  memberIds: readonly string[];
  header: ReactElement;
  footer: ReactElement | null;
  onChange(memberIds: string[]): void;
}

/** Lists the rungs in order, then the members who have none. */
export function RungOrderEditor({ candidates, memberIds, header, footer, onChange }: RungOrderEditorProps): ReactNode {
  const [rungs, otherMembers] = partition(candidates, ({ memberId }) => memberIds.includes(memberId));

  function renderRow({ memberId, name }: LinkedMember, index: number): ReactElement {
    const hasRung = index < rungs.length;
    return (
      <Row gap={0} style={styles.row}>
        <Text variant="numberSmall" style={styles.number}>
          {hasRung ? index + 1 : ""}
        </Text>
        <Text variant="bodyStrong" color={hasRung ? "text" : "muted"} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {hasRung ? (
          <>
            <ReorderButtons
              label={name}
              index={index}
              itemCount={rungs.length}
              onMove={(targetIndex) => onChange(moveItem(memberIds, memberId, targetIndex))}
            />
            <IconButton
              icon="close"
              color="muted"
              accessibilityLabel={`Remove ${name}`}
              onPress={() => onChange(without(memberIds, memberId))}
            />
          </>
        ) : (
          <Button
            variant="plain"
            isCompact
            icon="plus"
            label="Add"
            accessibilityLabel={`Add ${name}`}
            onPress={() => onChange([...memberIds, memberId])}
          />
        )}
      </Row>
    );
  }

  return (
    <FlashList
      data={[...sortBy(rungs, [({ memberId }) => memberIds.indexOf(memberId)]), ...otherMembers]}
      keyExtractor={({ memberId }) => memberId}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    marginBottom: theme.getSpacing(0.75),
    padding: theme.getSpacing(0.5),
    paddingLeft: theme.getSpacing(2),
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.surface,
  },
  number: { minWidth: theme.getSpacing(3.5) },
  name: { flex: 1 },
}));
