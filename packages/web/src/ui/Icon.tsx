import type { ReactNode } from "react";

interface IconProps {
  /** A path from `@mdi/js`. */
  path: string;
  className?: string;
}

/** A decorative icon that takes its size and colour from the surrounding text. */
export function Icon({ path, className = "" }: IconProps): ReactNode {
  return (
    <svg viewBox="0 0 24 24" aria-hidden="true" className={`size-[1.2em] shrink-0 fill-current ${className}`}>
      <path d={path} />
    </svg>
  );
}
