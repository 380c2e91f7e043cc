import { nineSchema } from "@turncard/lib/schema/score";
import { findNextHole } from "@turncard/lib/scoring/foursomes";
import { getNine } from "@turncard/lib/scoring/holes";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { SnapshotHole, WatchSnapshot } from "@turncard/lib/watch/protocol";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { Fragment, type ReactNode, useState } from "react";
import { Notice } from "./components/Notice";
import { type PagerHandle, type PagerView, PageSwiper } from "./components/PageSwiper";
import { WatchText } from "./components/WatchText";
import { CardPage } from "./pages/CardPage";
import { LeaderboardPage } from "./pages/LeaderboardPage";
import { ScorePage } from "./pages/ScorePage";

interface OutingPagesProps {
  Pager: PagerView;
  snapshot: WatchSnapshot;
  /** The snapshot's holes with the watch's held scores applied. */
  holes: readonly SnapshotHole[];
  connectionWarning: string | null;
  saveScore(holeNumber: number, strokes: number): Promise<void>;
}

/** The score page, a card page for each nine, and the leaderboard. */
export function OutingPages({ Pager, snapshot, holes, connectionWarning, saveScore }: OutingPagesProps): ReactNode {
  const [pager, setPager] = useState<PagerHandle | null>(null);
  const [correctedHoleNumber, setCorrectedHoleNumber] = useState<number | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const hole =
    holes.find(({ number }) => number === correctedHoleNumber) ??
    findNextHole(
      holes,
      holes.map(({ score }) => score !== null),
    );
  const warning = hasSaveFailed ? "Watch storage is full" : connectionWarning;

  async function handleSave(holeNumber: number, strokes: number): Promise<void> {
    const [{ status }] = await Promise.allSettled([saveScore(holeNumber, strokes)]);
    setHasSaveFailed(status === "rejected");
    setCorrectedHoleNumber(null);
    await notificationAsync(status === "rejected" ? NotificationFeedbackType.Error : NotificationFeedbackType.Success);
  }

  function startCorrection(holeNumber: number): void {
    setCorrectedHoleNumber(holeNumber);
    pager?.setPage(0);
  }

  function renderFirstPage(): ReactNode {
    if (hole && !snapshot.isFinished) {
      return (
        <ScorePage
          key={hole.number}
          snapshot={snapshot}
          hole={hole}
          warning={warning}
          onSave={(strokes) => handleSave(hole.number, strokes)}
        />
      );
    }
    const standing = snapshot.standings.find(({ isOwn }) => isOwn);
    return (
      <Notice
        icon="flag-checkered"
        title={snapshot.isFinished ? "Outing finished" : "Round complete"}
        message={joinDetails(`Position ${standing?.position}`, `Net ${standing?.scoreText}`)}
      >
        <WatchText variant="caption" color="warning">
          {warning}
        </WatchText>
      </Notice>
    );
  }

  const cardPages = nineSchema.options.flatMap((nine) => {
    const nineHoles = holes
      .filter(({ number }) => getNine(number) === nine)
      .sort((first, second) => first.number - second.number);
    return nineHoles.length > 0 ? (
      <CardPage key={nine} snapshot={snapshot} holes={nineHoles} onSelectHole={startCorrection} />
    ) : (
      []
    );
  });
  const pages = [
    <Fragment key="score">{renderFirstPage()}</Fragment>,
    ...cardPages,
    <LeaderboardPage key="leaderboard" snapshot={snapshot} />,
  ];
  return <PageSwiper Pager={Pager} pagerRef={setPager} pages={pages} />;
}
