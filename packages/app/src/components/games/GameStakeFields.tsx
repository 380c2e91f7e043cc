import { describeGameStake } from "@turncard/lib/games/descriptions";
import type { Game } from "@turncard/lib/schema/gameConfig";
import type { ReactNode } from "react";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { AmountField } from "./AmountField";

const PAYOUT_OPTIONS = [
  { value: "perSkin", label: "Per skin" },
  { value: "pot", label: "One pot" },
] as const;

const PRESS_OPTIONS = [
  { value: "auto", label: "Press at 2 down" },
  { value: "none", label: "No presses" },
] as const;

interface GameStakeFieldsProps {
  game: Game;
  onChange(game: Game): void;
}

export function GameStakeFields({ game, onChange }: GameStakeFieldsProps): ReactNode {
  return (
    <>
      {game.type === "skins" && (
        <SegmentedControl
          options={PAYOUT_OPTIONS}
          value={game.payout}
          onChange={(payout) => onChange({ ...game, payout })}
        />
      )}
      {game.type === "nassau" && (
        <SegmentedControl
          options={PRESS_OPTIONS}
          value={game.pressRule}
          onChange={(pressRule) => onChange({ ...game, pressRule })}
        />
      )}
      <AmountField
        label="Stake"
        cents={game.stakeCents}
        hint={describeGameStake(game)}
        onChange={(stakeCents) => onChange({ ...game, stakeCents })}
      />
    </>
  );
}
