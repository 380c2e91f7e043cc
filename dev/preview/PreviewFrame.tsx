import type { ReactNode } from "react";
import "./preview.css";

interface PreviewFrameProps {
  children: ReactNode;
}

// SLOT(watch): show the watch beside the phone in a wide window.
/** Gives the app a phone's size in a desktop window. */
export function PreviewFrame({ children }: PreviewFrameProps): ReactNode {
  return <div className="phone">{children}</div>;
}
