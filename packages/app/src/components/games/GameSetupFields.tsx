import { describeJunkValue, FORMAT_SUMMARIES, GAME_SUMMARIES, JUNK_SUMMARIES } from "@turncard/lib/games/descriptions";
import { DEFAULT_JUNK_VALUE_CENTS, selectFormat, selectGame, setJunkValue } from "@turncard/lib/games/gameSetup";
import {
  type Format,
  formatSchema,
  type GameConfig,
  type GameType,
  gameTypeSchema,
  isGameAllowed,
  type JunkType,
  junkTypeSchema,
} from "@turncard/lib/schema/gameConfig";
import { FORMAT_LABELS, GAME_LABELS, JUNK_LABELS } from "@turncard/lib/text/labels";
import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import { ListGroup } from "@/ui/ListGroup";
import { RadioRow } from "@/ui/RadioRow";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { AmountField } from "./AmountField";
import { GameStakeFields } from "./GameStakeFields";
import { GuidedOption } from "./GuidedOption";

interface GameSetupFieldsProps {
  value: GameConfig;
  /** An amount that cannot be parsed arrives as NaN, which `gameConfigSchema` refuses. */
  onChange(value: GameConfig): void;
}

/** The format, the money game and the junk. Only combinations that `gameConfigSchema` allows are offered. */
export function GameSetupFields({ value, onChange }: GameSetupFieldsProps): ReactNode {
  function renderFormat(format: Format): ReactNode {
    const control = (
      <RadioRow
        title={FORMAT_LABELS[format]}
        subtitle={FORMAT_SUMMARIES[format]}
        isSelected={value.format === format}
        onPress={() => onChange(selectFormat(value, format))}
      />
    );
    return <GuidedOption key={format} topic={format} label={FORMAT_LABELS[format]} control={control} />;
  }

  function renderGame(type: GameType): ReactNode {
    const control = (
      <RadioRow
        title={GAME_LABELS[type]}
        subtitle={GAME_SUMMARIES[type]}
        isSelected={value.game?.type === type}
        onPress={() => onChange(selectGame(value, type))}
      />
    );
    return (
      <GuidedOption key={type} topic={type} label={GAME_LABELS[type]} control={control}>
        {value.game?.type === type && (
          <GameStakeFields game={value.game} onChange={(game) => onChange({ ...value, game })} />
        )}
      </GuidedOption>
    );
  }

  function renderJunk(type: JunkType): ReactNode {
    const bet = value.junk.find((candidate) => candidate.type === type);
    const control = (
      <SwitchRow
        title={JUNK_LABELS[type]}
        subtitle={JUNK_SUMMARIES[type]}
        isOn={bet !== undefined}
        onChange={(isOn) => onChange(setJunkValue(value, type, isOn ? DEFAULT_JUNK_VALUE_CENTS : null))}
      />
    );
    return (
      <GuidedOption key={type} topic={type} label={JUNK_LABELS[type]} control={control}>
        {bet && (
          <AmountField
            label={`${JUNK_LABELS[type]} value`}
            cents={bet.valueCents}
            hint={describeJunkValue(bet)}
            onChange={(valueCents) => onChange(setJunkValue(value, type, valueCents))}
          />
        )}
      </GuidedOption>
    );
  }

  return (
    <>
      <ListSection title="Format">{formatSchema.options.map(renderFormat)}</ListSection>
      <ListSection title="Money game">
        <RadioRow
          title="No money game"
          subtitle="Play for the leaderboard."
          isSelected={value.game === null}
          onPress={() => onChange(selectGame(value, null))}
        />
        {gameTypeSchema.options.filter((type) => isGameAllowed(value.format, type)).map(renderGame)}
      </ListSection>
      <Section title="Junk">
        {value.format === "scramble" ? (
          <Text variant="detail" color="muted">
            A scramble team plays one ball, so there's no junk and no other game.
          </Text>
        ) : (
          <ListGroup>{junkTypeSchema.options.map(renderJunk)}</ListGroup>
        )}
      </Section>
    </>
  );
}
