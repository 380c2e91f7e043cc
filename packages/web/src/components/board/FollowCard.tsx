import { getOutingPath } from "@turncard/lib/web/publicPages";
import type { ReactNode } from "react";
import { QrCode } from "../../ui/QrCode";

interface FollowCardProps {
  shareToken: string;
  className: string;
}

export function FollowCard({ shareToken, className }: FollowCardProps): ReactNode {
  const boardUrl = new URL(getOutingPath("board", shareToken), document.baseURI).href;
  return (
    <div className={`flex items-center gap-[1.2em] rounded-card p-[1.1em] ${className}`}>
      <QrCode url={boardUrl} label="QR code of the leaderboard link" />
      <p className="text-[1.4em] leading-tight">Follow on your phone</p>
    </div>
  );
}
