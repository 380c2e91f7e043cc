import type { ReactNode } from "react";
import { Icon } from "./Icon";

interface EmptyStateProps {
  iconPath: string;
  title: string;
  message: string;
}

export function EmptyState({ iconPath, title, message }: EmptyStateProps): ReactNode {
  return (
    <div className="flex flex-col items-center rounded-card bg-surface px-6 py-14 text-center">
      <div className="mb-4 grid size-18 place-items-center rounded-full bg-brand-tint text-3xl text-brand">
        <Icon path={iconPath} />
      </div>
      <h2 className="font-title text-heading">{title}</h2>
      <p className="mt-1 max-w-sm text-detail text-balance text-muted">{message}</p>
    </div>
  );
}
