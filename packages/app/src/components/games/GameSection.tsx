import { findResult } from "@turncard/lib/games/money";
import { findSitOuts, isFieldGame } from "@turncard/lib/games/teams";
import type { Game, GameType } from "@turncard/lib/schema/gameConfig";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { formatGame } from "@turncard/lib/text/labels";
import type { ReactNode } from "react";
import type { MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { GameLines } from "./GameLines";
import { GameSummary } from "./GameSummary";

interface GameSectionProps {
  state: OutingState;
  money: MoneyState;
  game: Game;
  foursome: FoursomeProgress | undefined;
}

function getLinesHeading(gameType: GameType): string {
  if (gameType === "matchPlay") return "Matches";
  return isFieldGame(gameType) && gameType !== "skins" ? "Standings" : "Hole by hole";
}

/** The money game as the field, or `foursome`, has played it so far. */
export function GameSection({ state: { phase, ownEntry }, money, game, foursome }: GameSectionProps): ReactNode {
  const result = findResult(money.gameResults, foursome?.foursome);
  const lines = result?.lines ?? [];

  function renderEmptyState(): ReactNode {
    const [sitOut] = findSitOuts(foursome?.players ?? [], { game });
    if (sitOut) return <Banner icon="alert-circle-outline" message={sitOut.message} />;
    const message =
      phase === "final"
        ? "Too few players had a score, so this wasn't played."
        : "Results show here once the players have posted a hole.";
    return <Banner tone="neutral" icon="golf-tee" message={message} />;
  }

  return (
    <Section title={formatGame(game)}>
      <GameSummary game={game} result={result} ownEntryId={ownEntry?.id} />
      {lines.length === 0 ? (
        renderEmptyState()
      ) : (
        <GameLines lines={lines} heading={getLinesHeading(game.type)} ownEntryId={ownEntry?.id} />
      )}
      {lines.some((line) => line.isProvisional) && (
        <Text variant="caption" color="muted">
          A dashed box can still change.
        </Text>
      )}
    </Section>
  );
}
