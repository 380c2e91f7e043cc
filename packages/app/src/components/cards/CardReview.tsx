import { cardReadingSchema } from "@turncard/lib/review/cardReading";
import { matchRows } from "@turncard/lib/review/matchRows";
import { getScoresToPost, reviewCard } from "@turncard/lib/review/reviewCard";
import { describeProgress } from "@turncard/lib/review/reviewText";
import type { Scan } from "@turncard/lib/review/scans";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { getScorecardRows } from "@turncard/lib/scoring/scorecardRows";
import { formatCount } from "@turncard/lib/text/phrases";
import { type ReactNode, useMemo } from "react";
import { OfflineBanner } from "@/components/common/OfflineBanner";
import { FoursomePicker } from "@/components/scoring/FoursomePicker";
import { useAction } from "@/hooks/useAction";
import { useCardPhotoUri } from "@/hooks/useCardPhotoUri";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useReviewDraft } from "@/hooks/useReviewDraft";
import { useSaveScores } from "@/hooks/useSaveScores";
import { useScanActions } from "@/hooks/useScanActions";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { playSuccessHaptic } from "@/ui/haptics";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { showToast } from "@/ui/Toast";
import { DiscardScanButton } from "./DiscardScanButton";
import { RowMatchForm } from "./RowMatchForm";
import { ScoreReviewForm } from "./ScoreReviewForm";

interface CardReviewProps {
  state: OutingState;
  scan: Scan;
  readJson: string;
  /** The foursome that the card was scanned for. A captain can choose another. */
  scannedFoursome: FoursomeProgress;
  isOffline: boolean;
}

/** Review for a card that has a reading: first whose row is whose, then the scores. */
export function CardReview({ state, scan, readJson, scannedFoursome, isOffline }: CardReviewProps): ReactNode {
  const { outingId, cardId } = scan;
  const { outing, round, foursomes, isCaptain } = state;
  const navigation = useRootNavigation();
  const openOuting = useOpenOuting();
  const saveScores = useSaveScores(state);
  const { confirmScan } = useScanActions();
  const [draft, updateDraft] = useReviewDraft(cardId);
  const reading = useMemo(() => cardReadingSchema.parse(JSON.parse(readJson)), [readJson]);
  const photo = { uri: useCardPhotoUri(scan).value, layout: reading };

  const progress = foursomes.find(({ foursome }) => foursome === draft.foursome) ?? scannedFoursome;
  const { foursome, playOrder } = progress;
  const scorecardRows = getScorecardRows(progress, round.format);
  const drafts = draft.rowDrafts ?? matchRows(reading, scorecardRows);
  const rows = reviewCard({ reading, drafts, scorecardRows, playOrder });

  const postCard = useAction(async () => {
    const scores = getScoresToPost(rows);
    await saveScores(scores, { source: "scan", cardId });
    await confirmScan({ ...scan, foursome, entryIds: rows.flatMap(({ entryIds }) => entryIds) });
    playSuccessHaptic();
    showToast(scores.length > 0 ? `${formatCount(scores.length, "score")} posted` : "The card matches what's posted");

    const holes = playOrder.map(({ number }) => number).filter((number) => scores.some(({ hole }) => hole === number));
    const hasHoleBets = outing.junk.length > 0 || outing.game?.type === "wolf";
    if (hasHoleBets && holes.length > 0) navigation.replace("AddJunk", { outingId, foursome, holes });
    else openOuting(outingId);
  });

  const foursomePicker = isCaptain && foursomes.length > 1 && (
    <FoursomePicker
      title="Whose card is it?"
      foursomes={foursomes}
      selectedFoursome={foursome}
      onSelect={(selected) => selected !== foursome && updateDraft({ foursome: selected, rowDrafts: undefined })}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Review"
        subtitle={draft.areRowsConfirmed ? describeProgress(rows) : "Is each name above the right row?"}
        trailing={<DiscardScanButton scan={scan} />}
      />
      {isOffline && <OfflineBanner detail="scores will post when you have signal" />}
      {draft.areRowsConfirmed ? (
        <ScoreReviewForm
          rows={rows}
          holes={round.holes}
          photo={photo}
          confirm={postCard}
          onChange={(changedDrafts) => updateDraft({ rowDrafts: { ...drafts, ...changedDrafts } })}
          onChangeRows={() => updateDraft({ areRowsConfirmed: false })}
          onOpenPhoto={() => navigation.navigate("CardPhoto", { outingId, cardId })}
        />
      ) : (
        <RowMatchForm
          reading={reading}
          photo={photo}
          players={scorecardRows.map(({ player }) => player)}
          rows={rows}
          drafts={drafts}
          foursomePicker={foursomePicker}
          onChange={(rowDrafts) => updateDraft({ rowDrafts })}
          onContinue={() => updateDraft({ rowDrafts: drafts, areRowsConfirmed: true })}
          onTypeScores={() => navigation.navigate("TypeFromPhoto", { outingId, cardId })}
        />
      )}
    </Screen>
  );
}
