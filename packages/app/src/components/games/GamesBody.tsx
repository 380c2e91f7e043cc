import { isFieldGame } from "@turncard/lib/games/teams";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { FoursomePicker } from "@/components/scoring/FoursomePicker";
import { useRootNavigation } from "@/navigators/rootStack";
import type { MoneyState } from "@/stores/moneyState";
import { canScoreFoursome, type OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { GameSection } from "./GameSection";
import { JunkSection } from "./JunkSection";
import { findShownFoursome, getRecordsLabel } from "./moneyStatus";
import { RunningTotal } from "./RunningTotal";

interface GamesBodyProps {
  state: OutingState;
  money: MoneyState;
}

export function GamesBody({ state, money }: GamesBodyProps): ReactNode {
  const { id: outingId, game, junk } = state.outing;
  const navigation = useRootNavigation();
  const [requestedFoursome, setRequestedFoursome] = useState<number>();
  const foursome = findShownFoursome(state, requestedFoursome);
  const isFoursomeGame = game !== null && !isFieldGame(game.type);
  const recordsLabel = getRecordsLabel(state.outing);

  // It shares a line with the heading of the first section that it affects.
  const foursomePicker = foursome && state.foursomes.length > 1 && (
    <Row style={styles.picker}>
      <FoursomePicker
        title="Show bets for"
        foursomes={state.foursomes}
        selectedFoursome={foursome.foursome}
        onSelect={setRequestedFoursome}
      />
    </Row>
  );

  return (
    <ScreenBody
      footer={
        state.phase !== "beforePlay" && (
          <Button
            icon="cash-multiple"
            label={state.phase === "final" ? "Settle up" : "Preview Settle Up"}
            onPress={() => navigation.navigate("SettleUp", { outingId })}
          />
        )
      }
    >
      <RunningTotal state={state} money={money} />
      {isFoursomeGame && foursomePicker}
      {game && <GameSection state={state} money={money} game={game} foursome={foursome} />}
      {!isFoursomeGame && junk.length > 0 && foursomePicker}
      {junk.length > 0 && <JunkSection state={state} money={money} foursome={foursome?.foursome} />}
      {recordsLabel && foursome && foursome.completedHoles.length > 0 && canScoreFoursome(state, foursome.foursome) && (
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={`Edit ${recordsLabel.toLowerCase()}`}
          onPress={() =>
            navigation.navigate("AddJunk", { outingId, foursome: foursome.foursome, holes: foursome.completedHoles })
          }
        />
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create((theme) => ({
  picker: {
    alignSelf: "flex-end",
    zIndex: 1,
    marginTop: -theme.getSpacing(0.75),
    marginRight: -theme.getSpacing(1.5),
    marginBottom: -theme.touchTarget - theme.getSpacing(0.75),
  },
}));
