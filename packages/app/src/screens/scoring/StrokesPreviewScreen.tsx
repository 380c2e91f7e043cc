import { FlashList } from "@shopify/flash-list";
import { joinDetails } from "@turncard/lib/text/phrases";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LiveScreen } from "@/components/common/LiveScreen";
import { FoursomeStrokes } from "@/components/scorecard/FoursomeStrokes";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";
import { SimMark } from "@/ui/SimMark";
import { Text } from "@/ui/Text";

export function StrokesPreviewScreen({ route }: RootScreenProps<"StrokesPreview">): ReactNode {
  const data = useOutingState(route.params.outingId);
  const { course, isSim } = data.value?.outing ?? {};
  const subtitle =
    course &&
    joinDetails(
      course.name,
      course.rating !== null && `Rating ${course.rating}`,
      course.slope !== null && `Slope ${course.slope}`,
    );
  return (
    <LiveScreen title="Strokes" subtitle={subtitle} trailing={isSim && <SimMark />} data={data}>
      {(state) => (
        <ScreenBody isScrollable={false}>
          <FlashList
            data={sortBy(state.foursomes, [({ foursome }) => foursome !== state.ownEntry?.foursome])}
            keyExtractor={({ foursome }) => String(foursome)}
            ListHeaderComponent={
              <Text variant="detail" color="muted" style={styles.item}>
                Each dot is a stroke off that hole's score, hardest holes first. A hollow dot is a stroke given back.
              </Text>
            }
            ListEmptyComponent={
              <EmptyState icon="golf-tee" title="No players yet" message="Strokes show here as players join." />
            }
            renderItem={({ item }) => (
              <View style={styles.item}>
                <FoursomeStrokes state={state} foursome={item} />
              </View>
            )}
          />
        </ScreenBody>
      )}
    </LiveScreen>
  );
}

const styles = StyleSheet.create((theme) => ({ item: { paddingBottom: theme.getSpacing(1.5) } }));
