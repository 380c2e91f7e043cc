import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { Stack } from "./Stack";

const useOpenSheetCount = create(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useCountOpenSheet(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

interface SheetHostProps {
  children: ReactNode;
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: SheetHostProps): ReactNode {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <Stack isFlexible aria-hidden={isCovered} collapsable={false}>
        {children}
      </Stack>
    </BottomSheetModalProvider>
  );
}
