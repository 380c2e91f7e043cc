import { BLIND_WOLF_MULTIPLIER, getWolfCandidates, LONE_WOLF_MULTIPLIER, proposeWolf } from "@turncard/lib/games/wolf";
import type { WolfChoice } from "@turncard/lib/schema/wolfPick";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { Hole } from "@turncard/lib/scoring/holes";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import { createNameShortener } from "@turncard/lib/text/shortNames";
import { isEqual } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useSaveGameRecords } from "@/hooks/useSaveGameRecords";
import type { MoneyState } from "@/stores/moneyState";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface WolfPickerProps {
  outingId: string;
  money: MoneyState;
  foursome: FoursomeProgress;
  hole: Hole;
}

interface PickOption extends Omit<WolfChoice, "wolfEntryId"> {
  label: string;
  accessibilityLabel: string;
}

const SOLO_OPTIONS: PickOption[] = [
  { label: `Lone ×${LONE_WOLF_MULTIPLIER}`, accessibilityLabel: "Lone wolf", partnerEntryId: null, isBlind: false },
  { label: `Blind ×${BLIND_WOLF_MULTIPLIER}`, accessibilityLabel: "Blind wolf", partnerEntryId: null, isBlind: true },
];

/** Shows who is wolf on one hole, and records their pick at once. */
export function WolfPicker({ outingId, money, foursome, hole }: WolfPickerProps): ReactNode {
  const { saveWolfPick } = useSaveGameRecords(outingId, money);
  const [chosenWolfId, setChosenWolfId] = useState<string>();
  const [isChoosingWolf, setIsChoosingWolf] = useState(false);

  const target = { foursome: foursome.foursome, hole: hole.number };
  const players = getWolfCandidates(foursome);
  const shortenName = createNameShortener(players.map((player) => player.name));
  const pick = money.wolfPicks.find(
    (stored) => stored.foursome === target.foursome && stored.hole === target.hole,
  )?.pick;
  const wolf =
    players.find((player) => player.entryId === (pick?.wolfEntryId ?? chosenWolfId)) ??
    proposeWolf(foursome, hole, money.gameResults.get(foursome.foursome));
  if (!wolf) return null;

  const partnerOptions = players
    .filter((player) => player !== wolf)
    .map(({ entryId, name }) => ({
      label: shortenName(name),
      accessibilityLabel: `Partner with ${name}`,
      partnerEntryId: entryId,
      isBlind: false,
    }));

  function chooseWolf(player: RoundPlayer): void {
    setChosenWolfId(player.entryId);
    setIsChoosingWolf(false);
    if (pick && pick.wolfEntryId !== player.entryId) void saveWolfPick({ ...target, pick: null }, player);
  }

  const wolfChips = players.map((player) => (
    <Chip
      key={player.entryId}
      label={shortenName(player.name)}
      accessibilityLabel={`Make ${player.name} the wolf`}
      isSelected={player === wolf}
      onPress={() => chooseWolf(player)}
    />
  ));
  const renderPickChip = ({ partnerEntryId, isBlind, ...labels }: PickOption): ReactNode => {
    const option = { wolfEntryId: wolf.entryId, partnerEntryId, isBlind };
    const isSelected = isEqual(pick, option);
    return (
      <Chip
        key={partnerEntryId ?? labels.label}
        {...labels}
        isSelected={isSelected}
        onPress={() => saveWolfPick({ ...target, pick: isSelected ? null : option }, wolf)}
      />
    );
  };
  const pickChips = (
    <>
      {partnerOptions.map(renderPickChip)}
      <Row gap={0.75}>{SOLO_OPTIONS.map(renderPickChip)}</Row>
    </>
  );

  return (
    <Card padding={1.5} gap={1}>
      <Row>
        <IconCircle icon="paw" size={40} />
        <Stack isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {isChoosingWolf ? "Who's the wolf?" : `${shortenName(wolf.name)} is the wolf`}
          </Text>
          {!isChoosingWolf && (
            <Text variant="caption" color="muted">
              {pick ? "Pick saved" : "Take a partner or go alone"}
            </Text>
          )}
        </Stack>
        {!isChoosingWolf && (
          <Button
            variant="plain"
            isCompact
            label="Change"
            accessibilityLabel="Change the wolf"
            onPress={() => setIsChoosingWolf(true)}
            style={styles.change}
          />
        )}
      </Row>
      <Row gap={0.75} isWrapping>
        {isChoosingWolf ? wolfChips : pickChips}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({ change: { marginRight: -theme.getSpacing(1) } }));
