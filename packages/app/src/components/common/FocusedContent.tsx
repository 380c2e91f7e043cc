import { memo, type ReactNode } from "react";

interface FocusedContentProps {
  isFocused: boolean;
  children: ReactNode;
}

/** Ignores new `children` while its screen is hidden, so that a score renders only the screen in view. */
export const FocusedContent = memo(
  function FocusedContent({ children }: FocusedContentProps): ReactNode {
    return children;
  },
  (_previousProps, { isFocused }) => !isFocused,
);
