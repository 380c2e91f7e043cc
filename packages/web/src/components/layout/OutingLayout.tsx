import { mdiCloudOffOutline } from "@mdi/js";
import { FORMAT_LABELS } from "@turncard/lib/text/labels";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { getOutingPath, OUTING_PAGE_NAMES, type OutingPageKind } from "@turncard/lib/web/publicPages";
import type { ReactNode } from "react";
import type { OutingState } from "../../board/outingState";
import { Icon } from "../../ui/Icon";
import { Wordmark } from "../../ui/Wordmark";
import { StatusLabel } from "./StatusLabel";

const MAX_LARGE_TITLE_LENGTH = 30;

interface OutingLayoutProps {
  state: OutingState;
  currentKind: OutingPageKind;
  footer?: ReactNode;
  children: ReactNode;
}

export function OutingLayout({ state, currentKind, footer, children }: OutingLayoutProps): ReactNode {
  const { board, shareToken, isConnected } = state;
  const hasSponsorsLink = board.sponsors.length > 0 || currentKind === "sponsors";
  const linkKinds: OutingPageKind[] = hasSponsorsLink ? ["board", "sponsors", "tv"] : ["board", "tv"];
  const titleClassName = board.name.length > MAX_LARGE_TITLE_LENGTH ? "text-2xl md:text-4xl" : "text-3xl md:text-5xl";
  return (
    <div className="flex min-h-dvh flex-col">
      <header className="bg-header px-1 text-on-header sm:px-0">
        <div className="page-column">
          <div className="flex flex-wrap items-center justify-between gap-x-3 py-3 text-detail">
            <Wordmark />
            <StatusLabel state={state} />
          </div>
          <div className="flex flex-col justify-between gap-x-10 gap-y-2 md:flex-row md:items-end">
            <div className="md:pb-5">
              <h1 className={`font-title text-balance wrap-anywhere ${titleClassName}`}>{board.name}</h1>
              <p className="mt-1 text-detail wrap-anywhere text-on-header-muted md:mt-2 md:text-body">
                {joinDetails(
                  board.courseName,
                  FORMAT_LABELS[board.format],
                  formatCount(board.players.length, "player"),
                )}
              </p>
            </div>
            <nav className="flex shrink-0 gap-6 text-detail font-semibold md:text-body">
              {linkKinds.map((kind) => (
                <a
                  key={kind}
                  href={getOutingPath(kind, shareToken)}
                  aria-current={kind === currentKind ? "page" : undefined}
                  className="flex min-h-touch items-center border-y-3 border-transparent text-on-header-muted hover:text-on-header aria-[current]:border-b-accent aria-[current]:text-on-header"
                >
                  {OUTING_PAGE_NAMES[kind]}
                </a>
              ))}
            </nav>
          </div>
        </div>
      </header>
      <main className="page-column flex-1 pt-3 pb-14 md:pt-6">
        {!isConnected && (
          <p
            role="status"
            className="fixed inset-x-0 bottom-16 z-10 mx-auto flex w-fit items-center gap-2 rounded-full bg-text px-4 py-2 text-sm font-semibold text-background"
          >
            <Icon path={mdiCloudOffOutline} />
            Reconnecting. Showing the last update.
          </p>
        )}
        {children}
      </main>
      {footer}
    </div>
  );
}
