import { type JSXElementConstructor, type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { COLORS } from "../theme";

export interface PagerHandle {
  setPage(pageIndex: number): void;
}

/** The props of react-native-pager-view that the watch uses. */
export interface PagerViewProps {
  ref(pager: PagerHandle | null): void;
  style: StyleProp<ViewStyle>;
  onPageSelected(event: { nativeEvent: { position: number } }): void;
  children: ReactElement[];
}

export type PagerView = JSXElementConstructor<PagerViewProps>;

interface PageSwiperProps {
  Pager: PagerView;
  pagerRef: PagerViewProps["ref"];
  /** Each needs a key. */
  pages: ReactElement[];
}

export function PageSwiper({ Pager, pagerRef, pages }: PageSwiperProps): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <>
      <Pager ref={pagerRef} style={styles.fill} onPageSelected={(event) => setPageIndex(event.nativeEvent.position)}>
        {pages.map((page) => (
          <View key={page.key} collapsable={false} style={styles.fill}>
            {page}
          </View>
        ))}
      </Pager>
      <View style={styles.dots} pointerEvents="none">
        {pages.map((page, index) => (
          <View key={page.key} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { width: "100%", height: "100%" },
  dots: { position: "absolute", bottom: 9, alignSelf: "center", flexDirection: "row", gap: 4 },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: COLORS.outline },
  currentDot: { backgroundColor: COLORS.text },
});
