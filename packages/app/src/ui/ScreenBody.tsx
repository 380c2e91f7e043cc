import type { ReactNode, Ref } from "react";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

interface ScreenBodyProps {
  children: ReactNode;
  /** Pinned below the content, within thumb reach: the primary action and its error. */
  footer?: ReactNode;
  /** False when `children` holds its own list. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  onScrollViewLayout?(event: LayoutChangeEvent): void;
}

export function ScreenBody({
  children,
  footer,
  isScrollable = true,
  scrollViewRef,
  onScrollViewLayout,
}: ScreenBodyProps): ReactNode {
  return (
    <>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          onLayout={onScrollViewLayout}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCROLL_CONTENT_STYLE}
        >
          <View style={[styles.content, styles.scrollable]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixed]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.getSpacing(1.5), paddingHorizontal: theme.getSpacing(2), paddingTop: theme.getSpacing(1.5) },
  scrollable: { flexGrow: 1, paddingBottom: theme.getSpacing(2) },
  fixed: { flex: 1 },
  footer: {
    gap: theme.getSpacing(1),
    paddingHorizontal: theme.getSpacing(2),
    paddingTop: theme.getSpacing(1),
    paddingBottom: theme.getSpacing(1.5),
  },
}));
