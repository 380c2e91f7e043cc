import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import "./preview.css";
import { WatchPreview } from "./WatchPreview";

const MIN_WIDTH_WITH_WATCH = 760;

interface PreviewFrameProps {
  children: ReactNode;
}

/** In a desktop window, gives the app a phone's size and shows the watch beside it. */
export function PreviewFrame({ children }: PreviewFrameProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <>
      <div className="phone">{children}</div>
      {width >= MIN_WIDTH_WITH_WATCH && <WatchPreview />}
    </>
  );
}
