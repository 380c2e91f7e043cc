import { type ReactNode, useEffect, useRef } from "react";
import PagerView from "react-native-pager-view";
import type { PagerProps } from "@/services/appServices";

const PAGER_STYLE = { flex: 1 };

export function NativePager({ pageIndex, onPageChange, children }: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  useEffect(() => {
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={pageIndex}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
      style={PAGER_STYLE}
    >
      {children}
    </PagerView>
  );
}
