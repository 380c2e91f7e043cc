import { mdiCloudOffOutline } from "@mdi/js";
import type { OutingPageData } from "@turncard/lib/web/publicPages";
import type { ReactNode } from "react";
import { computeOutingState } from "../board/outingState";
import { MessageLayout } from "../components/layout/MessageLayout";
import { useLiveBoard } from "../hooks/useLiveBoard";
import { LeaderboardPage } from "./LeaderboardPage";
import { NotFoundPage } from "./NotFoundPage";
import { SponsorsPage } from "./SponsorsPage";
import { TvPage } from "./TvPage";

const PAGE_BY_KIND = { board: LeaderboardPage, tv: TvPage, sponsors: SponsorsPage };

interface OutingPageProps {
  page: OutingPageData;
}

export function OutingPage({ page }: OutingPageProps): ReactNode {
  const { board, isConnected } = useLiveBoard(page);
  if (board === null) return <NotFoundPage />;
  if (board === undefined) {
    return (
      <MessageLayout
        iconPath={mdiCloudOffOutline}
        title="We can't reach the scores"
        message="Leave this page open. It keeps trying, and the board appears as soon as it's back."
      />
    );
  }
  const Page = PAGE_BY_KIND[page.kind];
  return <Page state={computeOutingState({ shareToken: page.shareToken, board, isConnected })} />;
}
