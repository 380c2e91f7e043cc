import { type ReactNode, useRef } from "react";
import type { PagerProps } from "@/services/appServices";

const MIN_SWIPE_DISTANCE = 60;

/** Stands in for react-native-pager-view. Like it, it keeps every page mounted and changes page on a horizontal drag. */
export function BrowserPager({ pageIndex, onPageChange, children }: PagerProps): ReactNode {
  const startXRef = useRef(0);

  function finishSwipe(endX: number): void {
    const distance = startXRef.current - endX;
    const nextIndex = pageIndex + Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && children[nextIndex]) onPageChange(nextIndex);
  }

  return (
    <div
      style={{ position: "relative", flex: 1, userSelect: "none" }}
      onPointerDownCapture={(event) => {
        startXRef.current = event.clientX;
      }}
      onPointerUpCapture={(event) => finishSwipe(event.clientX)}
      onClickCapture={(event) =>
        Math.abs(startXRef.current - event.clientX) >= MIN_SWIPE_DISTANCE && event.stopPropagation()
      }
    >
      {children.map((page, index) => (
        <div
          key={page.key}
          style={{ position: "absolute", inset: 0, visibility: index === pageIndex ? "inherit" : "hidden" }}
        >
          {page}
        </div>
      ))}
    </div>
  );
}
