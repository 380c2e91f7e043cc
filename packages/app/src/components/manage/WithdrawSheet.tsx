import { updateRosterCallable } from "@turncard/lib/callables/outings";
import { hasMoney } from "@turncard/lib/games/money";
import type { Outing } from "@turncard/lib/schema/outing";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import type { ReactNode } from "react";
import { useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ListGroup } from "@/ui/ListGroup";
import { RadioRow } from "@/ui/RadioRow";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

export type WithdrawingPlayer = Pick<RoundPlayer, "entryId" | "name" | "isInMoney">;

interface WithdrawSheetProps {
  outing: Outing;
  player: WithdrawingPlayer;
  onClose(): void;
}

export function WithdrawSheet({ outing, player, onClose }: WithdrawSheetProps): ReactNode {
  const { callFunction } = useSession();
  const hasBets = hasMoney(outing) && player.isInMoney;
  // The answer moves money, so it has no default.
  const [isInMoney, setIsInMoney] = useState<boolean>();
  const withdrawPlayer = useAction(async () => {
    const entryChanges = [{ entryId: player.entryId, isWithdrawn: true, isInMoney: isInMoney ?? player.isInMoney }];
    await callFunction(updateRosterCallable, { outingId: outing.id, entryChanges });
    onClose();
  });

  return (
    <Sheet title={`Withdraw ${player.name}?`} onClose={onClose}>
      <Text color="muted">Their scores so far stay on the card, and the leaderboard shows WD.</Text>
      {hasBets && (
        <ListGroup>
          <RadioRow
            title="Stay in the bets"
            subtitle="The holes left count as pickups."
            isSelected={isInMoney === true}
            onPress={() => setIsInMoney(true)}
          />
          <RadioRow
            title="Leave the money"
            subtitle="They win and owe nothing, even on holes already played."
            isSelected={isInMoney === false}
            onPress={() => setIsInMoney(false)}
          />
        </ListGroup>
      )}
      <ErrorBanner message={withdrawPlayer.errorMessage} />
      <Button
        label="Withdraw player"
        isDisabled={hasBets && isInMoney === undefined}
        isPending={withdrawPlayer.isPending}
        onPress={withdrawPlayer.run}
      />
    </Sheet>
  );
}
