import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useCallback, useEffect, useRef } from "react";
import { BackHandler, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { confirmDiscard } from "./Dialog";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

export const IsInSheetContext = createContext(false);

interface SheetProps {
  /** Adds a heading and a Close button. */
  title?: string;
  /** Disables closing by swipe or backdrop, and makes Close and Back ask first. */
  hasUnsavedInput?: boolean;
  onClose(): void;
  children: ReactNode;
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A press snaps to the current index. The library's "none" would let the touch through to the screen below. */
function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior={0} />;
}

/** A bottom sheet that is open while mounted. `onClose` must unmount it. */
export function Sheet({ title, hasUnsavedInput = false, onClose, children }: SheetProps): ReactNode {
  const { theme, rt: runtime } = useUnistyles();
  const modalRef = useRef<BottomSheetModal>(null);

  const requestClose = useCallback(async () => {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }, [hasUnsavedInput, onClose]);

  useEffect(() => {
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      void requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      // The modal also reports the closing animation that follows an unmount, when the ref is already null.
      onDismiss={() => modalRef.current && onClose()}
      enablePanDownToClose={!hasUnsavedInput}
      backdropComponent={hasUnsavedInput ? InertBackdrop : ClosingBackdrop}
      topInset={runtime.insets.top + theme.getSpacing(2)}
      keyboardBlurBehavior="restore"
      backgroundStyle={{ backgroundColor: theme.colors.background }}
      handleIndicatorStyle={{ backgroundColor: theme.colors.outline }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal aria-label={title} style={styles.content}>
          {title ? (
            <Row>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" color="muted" accessibilityLabel="Close" onPress={requestClose} />
            </Row>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  content: {
    gap: theme.getSpacing(1.5),
    paddingHorizontal: theme.getSpacing(2),
    paddingBottom: runtime.insets.bottom + theme.getSpacing(2),
  },
  title: { flex: 1 },
}));
