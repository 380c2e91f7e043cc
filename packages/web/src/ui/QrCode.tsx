import { memo, type ReactNode } from "react";
import { encode } from "uqr";

const QUIET_ZONE_MODULES = 3;

interface QrCodeProps {
  url: string;
  label: string;
}

/** Dark on white in both themes, because some cameras cannot read an inverted code. */
export const QrCode = memo(function QrCode({ url, label }: QrCodeProps): ReactNode {
  const { data: rows, size } = encode(url, { border: QUIET_ZONE_MODULES });
  const path = rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ""))).join("");
  return (
    <svg
      role="img"
      aria-label={label}
      viewBox={`0 0 ${size} ${size}`}
      className="size-[8em] shrink-0 rounded-[0.4em] bg-paper fill-ink"
    >
      <path d={path} />
    </svg>
  );
});
