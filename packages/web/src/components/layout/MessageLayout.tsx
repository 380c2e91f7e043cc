import type { ReactNode } from "react";
import { Icon } from "../../ui/Icon";
import { Wordmark } from "../../ui/Wordmark";

interface MessageLayoutProps {
  iconPath: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A whole page that shows no outing. */
export function MessageLayout({ iconPath, title, message, children }: MessageLayoutProps): ReactNode {
  return (
    <div className="flex min-h-dvh flex-col items-center bg-header px-5 py-6 text-on-header">
      <header>
        <Wordmark />
      </header>
      <main className="my-auto flex w-full max-w-sm flex-col items-center pt-6 pb-12 text-center">
        <div className="grid size-20 place-items-center rounded-full bg-header-control text-4xl text-accent">
          <Icon path={iconPath} />
        </div>
        <h1 className="mt-5 font-title text-3xl text-balance">{title}</h1>
        <p className="mt-2 text-pretty text-on-header-muted">{message}</p>
        {children}
      </main>
    </div>
  );
}
