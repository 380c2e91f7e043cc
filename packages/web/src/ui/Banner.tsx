import type { ReactNode } from "react";
import { Icon } from "./Icon";

const CLASS_NAME_BY_TONE = {
  warning: "bg-warning-tint text-warning",
  brand: "bg-brand-tint text-brand",
  accent: "bg-accent font-semibold text-on-accent",
};

interface BannerProps {
  tone: keyof typeof CLASS_NAME_BY_TONE;
  iconPath: string;
  message: string;
}

export function Banner({ tone, iconPath, message }: BannerProps): ReactNode {
  return (
    <p role="status" className={`flex gap-2.5 rounded-card px-4 py-3 text-detail ${CLASS_NAME_BY_TONE[tone]}`}>
      <Icon path={iconPath} className="mt-0.5" />
      <span className="min-w-0 wrap-anywhere">{message}</span>
    </p>
  );
}
