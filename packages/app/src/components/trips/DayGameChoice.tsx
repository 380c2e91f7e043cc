import type { GameConfig } from "@turncard/lib/schema/gameConfig";
import { FORMAT_LABELS, getGameConfigLabels } from "@turncard/lib/text/labels";
import { joinDetails } from "@turncard/lib/text/phrases";
import { isEqual } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { ListSection } from "@/components/common/ListSection";
import { GameConfigField } from "@/components/outingForm/GameConfigField";
import type { OutingForm } from "@/hooks/useOutingForm";
import { RadioRow } from "@/ui/RadioRow";

const NO_MONEY_CONFIG: GameConfig = { format: "strokePlay", game: null, junk: [] };

interface DayGameChoiceProps {
  form: OutingForm;
  previousDayNumber: number;
  previousConfig: GameConfig;
}

/** Offers the previous day's game again or none, with the full setup as a third choice. */
export function DayGameChoice({ form, previousDayNumber, previousConfig }: DayGameChoiceProps): ReactNode {
  const { field } = useController({ control: form.control, name: "gameConfig" });
  const [isCustom, setIsCustom] = useState(
    !isEqual(field.value, previousConfig) && !isEqual(field.value, NO_MONEY_CONFIG),
  );

  function renderPreset(config: GameConfig, title: string, subtitle: string): ReactNode {
    return (
      <RadioRow
        title={title}
        subtitle={subtitle}
        isSelected={!isCustom && isEqual(field.value, config)}
        onPress={() => {
          setIsCustom(false);
          field.onChange(config);
        }}
      />
    );
  }

  return (
    <>
      <ListSection title="What are you playing for?">
        {renderPreset(
          previousConfig,
          `Same as day ${previousDayNumber}`,
          joinDetails(...getGameConfigLabels(previousConfig)),
        )}
        {!isEqual(previousConfig, NO_MONEY_CONFIG) &&
          renderPreset(
            NO_MONEY_CONFIG,
            "No money today",
            `${FORMAT_LABELS[NO_MONEY_CONFIG.format]}, for the leaderboard only`,
          )}
        <RadioRow
          title="Something different"
          subtitle="Pick the format, game and junk"
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </ListSection>
      {isCustom && <GameConfigField form={form} />}
    </>
  );
}
