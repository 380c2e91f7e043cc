import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

/** A virtualized `ListGroup`, for a `ScreenBody` that does not scroll. It is only as tall as its rows. */
export function CardList<Item extends { id: string }>({ items, renderRow }: CardListProps<Item>): ReactNode {
  return (
    <Card padding={0} style={styles.card}>
      <FlatList
        data={items}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({ card: { flexShrink: 1, marginBottom: theme.getSpacing(1.5) } }));
