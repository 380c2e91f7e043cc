import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { createContext, type ReactNode, useCallback, useEffect, useRef } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { confirmDiscard } from "./Dialog";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { useCountOpenSheet } from "./SheetHost";
import { Text } from "./Text";

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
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

/** Closes the sheet itself as well, because a drag can interrupt the closing of one whose owner has unmounted. */
function CloseButton({ requestClose }: { requestClose(): Promise<boolean> }): ReactNode {
  const { forceClose } = useBottomSheet();

  async function closeSheet(): Promise<void> {
    if (await requestClose()) forceClose();
  }

  return <IconButton icon="close" color="muted" accessibilityLabel="Close" onPress={closeSheet} />;
}

/** A bottom sheet that is open while mounted. `onClose` must unmount it. */
export function Sheet({ title, hasUnsavedInput = false, onClose, children }: SheetProps): ReactNode {
  const { theme, rt: runtime } = useUnistyles();
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  useCountOpenSheet();

  const requestClose = useCallback(async () => {
    const canClose = !hasUnsavedInput || (await confirmDiscard());
    if (canClose) onClose();
    return canClose;
  }, [hasUnsavedInput, onClose]);

  useEffect(() => {
    const modal = modalRef.current;
    // The sheet moves above the keyboard of its own inputs only, so the screen's would cover it.
    Keyboard.dismiss();
    modal?.present();
    // Unlike the library's own close on unmount, `dismiss` is not cancelled by a backdrop press or a keyboard event.
    return () => modal?.dismiss();
  }, []);

  // Sheets are drawn above every screen, including one that an alert or a join link opens.
  useEffect(() => {
    if (!hasUnsavedInput) return navigation.addListener("blur", () => onClose());
  }, [navigation, hasUnsavedInput, onClose]);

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
      backgroundStyle={{ backgroundColor: theme.colors.background, borderWidth: 1, borderColor: theme.colors.divider }}
      handleIndicatorStyle={{ backgroundColor: theme.colors.outline }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal aria-label={title} style={styles.content}>
          <Row>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <CloseButton requestClose={requestClose} />
          </Row>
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
