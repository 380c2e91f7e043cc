import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useEffect, useRef } from "react";
import { BackHandler, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

export const IsInSheetContext = createContext(false);

interface SheetProps {
  /** Adds a heading and a Close button. */
  title?: string;
  onClose(): void;
  children: ReactNode;
}

function renderBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A bottom sheet that is open while mounted. `onClose` must unmount it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { theme, rt: runtime } = useUnistyles();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      // The modal also reports the closing animation that follows an unmount, when the ref is already null.
      onDismiss={() => modalRef.current && onClose()}
      backdropComponent={renderBackdrop}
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
              <IconButton icon="close" color="muted" accessibilityLabel="Close" onPress={onClose} />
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
