import { getSelectedOption, type SpotOption } from "@turncard/lib/join/spotOptions";
import { getFirstName } from "@turncard/lib/text/names";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { ListSection } from "@/components/common/ListSection";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { RadioRow } from "@/ui/RadioRow";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface SpotPickerProps {
  options: readonly SpotOption[];
  selectedOption: SpotOption;
  captainName: string | null;
  onSelect(key: string): void;
}

function isSavedSpot({ spot }: SpotOption): boolean {
  return spot.kind === "guestSpot";
}

/** Shows the one spot saved under the user's name, or otherwise the list of foursomes. */
export function SpotPicker({ options, selectedOption, captainName, onSelect }: SpotPickerProps): ReactNode {
  const [isListRequested, setIsListRequested] = useState(false);

  function declineSavedSpot(): void {
    const otherOptions = options.filter((option) => !isSavedSpot(option));
    onSelect(getSelectedOption(otherOptions, null).key);
    setIsListRequested(true);
  }

  if (options.filter(isSavedSpot).length === 1 && !isListRequested) {
    return (
      <>
        <Card gap={0.5}>
          <Row>
            <Icon name="check-circle" color="brand" />
            <Text variant="bodyStrong" color="brand" style={styles.headline}>
              {captainName ? getFirstName(captainName) : "Your captain"} saved you a spot
            </Text>
          </Row>
          <Text>{selectedOption.title}</Text>
          <Text variant="caption" color="muted">
            {selectedOption.subtitle}
          </Text>
        </Card>
        <Button variant="plain" isCompact label="That's not me" onPress={declineSavedSpot} />
      </>
    );
  }
  return (
    <ListSection title="Pick your foursome">
      {options.map((option) => (
        <RadioRow
          key={option.key}
          title={option.title}
          subtitle={option.subtitle}
          trailing={isSavedSpot(option) && <Badge label="Saved" />}
          isSelected={option.key === selectedOption.key}
          onPress={() => onSelect(option.key)}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({ headline: { flex: 1 } });
