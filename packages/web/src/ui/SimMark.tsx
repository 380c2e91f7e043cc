import type { ReactNode } from "react";

export function SimMark(): ReactNode {
  return (
    <span
      role="img"
      aria-label="Simulator round"
      className="rounded-[0.3em] bg-accent px-[0.45em] text-[0.85em] font-semibold text-on-accent"
    >
      SIM
    </span>
  );
}
