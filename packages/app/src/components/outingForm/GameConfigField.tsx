import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { GameSetupFields } from "@/components/games/GameSetupFields";
import type { OutingForm } from "@/hooks/useOutingForm";

interface GameConfigFieldProps {
  form: OutingForm;
}

export function GameConfigField({ form: { control } }: GameConfigFieldProps): ReactNode {
  const { field } = useController({ control, name: "gameConfig" });
  return <GameSetupFields value={field.value} onChange={field.onChange} />;
}
