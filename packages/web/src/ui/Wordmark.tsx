import type { ReactNode } from "react";

export function Wordmark(): ReactNode {
  return (
    <span className="flex items-center gap-1.5 font-title text-body">
      <img src="icon.png" alt="" className="size-8 rounded-lg" />
      Turncard
    </span>
  );
}
